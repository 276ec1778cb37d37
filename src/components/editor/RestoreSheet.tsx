import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { restorablePassages, restorePassage } from '../../../core/script/passages';
import type { Passage } from '../../../core/script/script';
import type { ScriptEdits } from '../../hooks/useScriptEdits';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { EmptyState } from '../kit/EmptyState';
import { Sheet } from '../kit/Sheet';
import { Card } from './Card';
import { LineText, openingWords } from './LineText';
import { SheetList } from './SheetList';

interface Props {
  edits: ScriptEdits;
  onShow: (lineId: string) => void;
  onClose: () => void;
}

const PREVIEW_ROWS = 6;

export const RestoreSheet = ({ edits: { script, edit }, onShow, onClose }: Props) => {
  const { t } = useTranslation();

  const renderPassage = ({ item: { id, reason, scenes, lines } }: { item: Passage }): ReactElement => {
    const whereFrom = reason === 'cut' ? [scenes[0]?.title, t('common.lines', { count: lines.length })] : [];
    return (
      <Card>
        <AppText variant="caption">{[t(`editor.reasons.${reason}`), ...whereFrom].join(' · ')}</AppText>
        <View>
          <LineText script={script} line={lines[0]} numberOfLines={PREVIEW_ROWS} />
        </View>
        <Button
          isSmall
          variant="soft"
          hue="green"
          icon="restore"
          label={t('editor.restore')}
          accessibilityLabel={t('editor.restoreWords', { words: openingWords(lines[0].text) })}
          onPress={() => edit((present) => restorePassage(present, id)).then(() => onShow(lines[0].id))}
        />
      </Card>
    );
  };

  return (
    <Sheet title={t('editor.restoreTitle')} isScrolling={false} onClose={onClose}>
      <SheetList
        data={restorablePassages(script)}
        renderItem={renderPassage}
        ListEmptyComponent={
          <EmptyState
            icon="content-cut"
            title={t('editor.nothingToRestore')}
            message={t('editor.nothingToRestoreHint')}
          />
        }
      />
    </Sheet>
  );
};
