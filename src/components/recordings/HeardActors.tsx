import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '../../../core/script/lists';
import type { Character } from '../../../core/script/script';
import type { Recordings } from '../../hooks/useRecordings';
import { setHeardUser } from '../../store/personal';
import { AppText } from '../kit/AppText';
import { Chip, ChipRow } from '../kit/Chip';
import { ListRow } from '../kit/ListRow';
import { Panel } from '../kit/Panel';
import { Sheet } from '../kit/Sheet';

/** For each role that has takes, the choice of the one actor to hear in it. */
export const HeardActors = ({ recordings: { project, content, authorOf } }: { recordings: Recordings }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { script, takes, heardUserIds } = content;
  if (takes.every((take) => take.isMine) && Object.keys(heardUserIds).length === 0) {
    return null;
  }

  const renderRoles = () => {
    const byRole = groupBy(takes, (take) => take.characterId);
    const renderRole = ({ id, name }: Character) => (
      <Panel key={id} title={name}>
        <ChipRow>
          <Chip
            role="radio"
            label={t('recordings.anyone')}
            isSelected={!heardUserIds[id]}
            onPress={() => setHeardUser(project.id, id, null)}
          />
          {[...groupBy(byRole.get(id) ?? [], (take) => take.userId)].map(([userId, theirs]) => (
            <Chip
              key={userId}
              role="radio"
              label={authorOf(theirs[0])}
              detail={t('recordings.takes', { count: theirs.length })}
              isSelected={heardUserIds[id] === userId}
              onPress={() => setHeardUser(project.id, id, userId)}
            />
          ))}
        </ChipRow>
      </Panel>
    );
    return script.characters.filter(({ id }) => byRole.has(id) || heardUserIds[id]).map(renderRole);
  };

  return (
    <>
      <ListRow icon="account-voice" hue="berry" title={t('recordings.heard')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('recordings.heard')} onClose={() => setIsOpen(false)}>
          <AppText variant="hint" isCentered>
            {t('recordings.heardHint')}
          </AppText>
          {renderRoles()}
        </Sheet>
      )}
    </>
  );
};
