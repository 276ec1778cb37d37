import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { editLine, endOfScene, moveLine, placeAfter } from '../../../core/script/lineEdits';
import { isSame } from '../../../core/script/lists';
import { cutLines, mergeWithNext } from '../../../core/script/passages';
import { startSceneAt } from '../../../core/script/sceneEdits';
import type { Line, Script } from '../../../core/script/script';
import { lineById, neighbourOf } from '../../../core/script/selectors';
import { newId } from '../../device/ids';
import type { ScriptChange, ScriptEdits } from '../../hooks/useScriptEdits';
import { Button } from '../kit/Button';
import { Sheet } from '../kit/Sheet';
import { showToast } from '../kit/toast';
import { ActionGrid } from './ActionGrid';
import { AddLineSheet } from './AddLineSheet';
import { SpeakerField, TextField, wordingOf, type LineValues } from './LineFields';
import { NewSceneSheet } from './NewSceneSheet';
import { ReorderSheet } from './ReorderSheet';
import { ScenePicker } from './ScenePicker';
import { SplitSheet } from './SplitSheet';

type Step = 'split' | 'add' | 'startScene' | 'reorder' | 'moveToScene';

interface Props {
  edits: ScriptEdits;
  line: Line;
  onCutFrom: (lineId: string) => void;
  onClose: () => void;
}

const valuesOf = ({ text, characterIds, isDirection, label }: Line): LineValues => ({
  text,
  speaker: { characterIds, isDirection, label },
});

/** Every way out of it keeps what was typed; Undo takes it back. */
export const LineSheet = ({ edits, line, onCutFrom, onClose }: Props) => {
  const { t } = useTranslation();
  const { script, edit } = edits;
  const { id } = line;
  const [step, setStep] = useState<Step | null>(null);
  const form = useForm<LineValues>({ defaultValues: valuesOf(line) });
  const previous = neighbourOf(script, line, -1);

  // A field that was left alone must not undo what another device has put there meanwhile.
  const withTyped = (present: Script): Script => {
    const typed = form.getValues();
    const opened = form.formState.defaultValues;
    const stored = valuesOf(lineById(present, id) ?? line);
    const [withCast, wording] = wordingOf(present, {
      text: typed.text === opened?.text || !typed.text.trim() ? stored.text : typed.text,
      speaker: isSame(typed.speaker, opened?.speaker) ? stored.speaker : typed.speaker,
    });
    return editLine(withCast, id, wording);
  };
  const finish = async (change: ScriptChange = (present) => present): Promise<void> => {
    await edit((present) => change(withTyped(present)));
    onClose();
  };
  const begin = (next: Step) => async (): Promise<void> => {
    form.reset(valuesOf(lineById(await edit(withTyped), id) ?? line));
    setStep(next);
  };
  const handleDelete = async (): Promise<void> => {
    await finish((present) => cutLines(present, [line], newId()));
    showToast(t('editor.removed'));
  };
  const handleCut = async (): Promise<void> => {
    await finish();
    onCutFrom(id);
  };
  const handleBack = (): void => setStep(null);

  return (
    <Sheet
      title={t('editor.editLine')}
      onClose={() => finish()}
      footer={<Button label={t('common.done')} onPress={() => form.handleSubmit(() => finish())()} />}
    >
      <TextField control={form.control} />
      <SpeakerField control={form.control} script={script} nearLineId={id} />
      <ActionGrid
        actions={[
          { icon: 'call-split', label: t('editor.split'), onPress: begin('split') },
          { icon: 'plus', label: t('editor.addBelow'), onPress: begin('add') },
          previous && {
            icon: 'call-merge',
            label: t('editor.mergeUp'),
            onPress: () => finish((present) => mergeWithNext(present, previous.id, newId())),
          },
          neighbourOf(script, line, 1) && {
            icon: 'call-merge',
            label: t('editor.mergeDown'),
            onPress: () => finish((present) => mergeWithNext(present, id, newId())),
          },
          script.lines.length > 1 && { icon: 'swap-vertical', label: t('editor.reorder'), onPress: begin('reorder') },
          script.scenes.length > 1 && {
            icon: 'file-move-outline',
            hue: 'violet',
            label: t('editor.moveToScene'),
            onPress: begin('moveToScene'),
          },
          previous && {
            icon: 'format-page-break',
            hue: 'violet',
            label: t('editor.startScene'),
            onPress: begin('startScene'),
          },
          { icon: 'content-cut', hue: 'red', label: t('editor.cutFromHere'), onPress: handleCut },
          { icon: 'trash-can-outline', hue: 'red', label: t('editor.deleteLine'), onPress: handleDelete },
        ]}
      />
      {step === 'split' && <SplitSheet edits={edits} line={line} onSplit={onClose} onClose={handleBack} />}
      {step === 'add' && <AddLineSheet edits={edits} place={placeAfter(line)} onClose={onClose} />}
      {step === 'reorder' && <ReorderSheet edits={edits} lineId={id} onClose={onClose} />}
      {step === 'startScene' && (
        <NewSceneSheet
          script={script}
          afterSceneId={line.sceneId}
          onAdd={(scene) => finish((present) => startSceneAt(present, scene, id))}
          onClose={handleBack}
        />
      )}
      {step === 'moveToScene' && (
        <ScenePicker
          label={t('editor.moveToScene')}
          script={script}
          sceneId={line.sceneId}
          onPick={(sceneId) => finish((present) => moveLine(present, id, endOfScene(present, sceneId)))}
          onClose={handleBack}
        />
      )}
    </Sheet>
  );
};
