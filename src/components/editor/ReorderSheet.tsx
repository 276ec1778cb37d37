import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { moveLine, placeOneStep, type Place } from '../../../core/script/lineEdits';
import { lineById, sceneById } from '../../../core/script/selectors';
import type { ScriptEdits } from '../../hooks/useScriptEdits';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { ButtonRow } from '../kit/ButtonRow';
import { Loading } from '../kit/Loading';
import { Sheet } from '../kit/Sheet';

interface Props {
  edits: ScriptEdits;
  lineId: string;
  onClose: () => void;
}

// The gesture and animation libraries are a large download that nothing else needs.
const DragList = lazy(async () => ({ default: (await import('./DragList')).DragList }));

/** The picked line's scene, to be put in order by dragging or by buttons. */
export const ReorderSheet = ({ edits: { script, edit }, lineId, onClose }: Props) => {
  const { t } = useTranslation();
  const [pickedId, setPickedId] = useState(lineId);
  const picked = lineById(script, pickedId) ?? script.lines.at(0);
  if (!picked) {
    return null;
  }

  const move = (id: string, place: Place): Promise<unknown> => edit((present) => moveLine(present, id, place));
  const [above, below] = [placeOneStep(script, picked, -1), placeOneStep(script, picked, 1)];
  const footer = (
    <>
      <ButtonRow isGrid>
        <Button
          isSmall
          variant="soft"
          hue="brown"
          icon="arrow-up"
          label={t('editor.moveUp')}
          isDisabled={!above}
          onPress={() => above && move(picked.id, above)}
        />
        <Button
          isSmall
          variant="soft"
          hue="brown"
          icon="arrow-down"
          label={t('editor.moveDown')}
          isDisabled={!below}
          onPress={() => below && move(picked.id, below)}
        />
      </ButtonRow>
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={sceneById(script, picked.sceneId)?.title ?? ''} isScrolling={false} onClose={onClose} footer={footer}>
      <AppText variant="hint" isCentered>
        {t('editor.reorderHint')}
      </AppText>
      <Suspense fallback={<Loading />}>
        <DragList key={picked.sceneId} script={script} picked={picked} onPick={setPickedId} onMove={move} />
      </Suspense>
    </Sheet>
  );
};
