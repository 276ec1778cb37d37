import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { itemById } from '../../../core/script/lists';
import type { Character } from '../../../core/script/script';
import { lineCounts } from '../../../core/script/selectors';
import type { ScriptEdits } from '../../hooks/useScriptEdits';
import { characterHue } from '../../theme/tokens';
import { Button } from '../kit/Button';
import { EmptyState } from '../kit/EmptyState';
import { ListRow } from '../kit/ListRow';
import { Sheet } from '../kit/Sheet';
import { CharacterSheet } from './CharacterSheet';
import { SheetList } from './SheetList';

interface Props {
  edits: ScriptEdits;
  onClose: () => void;
}

export const CastSheet = ({ edits, onClose }: Props) => {
  const { t } = useTranslation();
  const { script } = edits;
  const [openId, setOpenId] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const open = itemById(script.characters, openId);

  const renderCharacter = ({ item: { id, name, color, isEveryone } }: { item: Character }): ReactElement => (
    <ListRow
      icon={isEveryone ? 'account-group-outline' : 'account-outline'}
      hue={characterHue(color)}
      title={name}
      detail={t('common.lines', { count: lineCounts(script).get(id) })}
      onPress={() => setOpenId(id)}
    />
  );

  return (
    <Sheet
      title={t('editor.cast')}
      isScrolling={false}
      onClose={onClose}
      footer={<Button icon="plus" hue="brown" label={t('editor.addCharacter')} onPress={() => setIsAdding(true)} />}
    >
      <SheetList
        data={script.characters}
        renderItem={renderCharacter}
        ListEmptyComponent={<EmptyState icon="drama-masks" title={t('editor.noCast')} />}
      />
      {open && <CharacterSheet edits={edits} character={open} onClose={() => setOpenId('')} />}
      {isAdding && <CharacterSheet edits={edits} onClose={() => setIsAdding(false)} />}
    </Sheet>
  );
};
