import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Line, Scene, Script } from '../../../core/script/script';
import { linesOfScene } from '../../../core/script/selectors';
import { Button } from '../kit/Button';
import { IconButton } from '../kit/IconButton';
import { HeadingRow } from './HeadingRow';
import { LineRow } from './LineRow';
import { LongList } from './LongList';

type Row = { key: string } & ({ kind: 'scene' | 'add'; scene: Scene } | { kind: 'line'; line: Line });

interface Props {
  script: Script;
  /** The scene or line that the list opens at. */
  focusId?: string;
  cuttingIds?: Set<string>;
  /** By line id. */
  notes?: Map<string, string>;
  onLine?: (line: Line) => unknown;
  /** Missing where the script can only be read. */
  sceneTools?: { onEdit: (scene: Scene) => void; onAddLine: (scene: Scene) => void };
  header?: ReactNode;
  footer?: ReactNode;
}

const rowsOf = (script: Script, canAdd: boolean): Row[] =>
  script.scenes.flatMap((scene): Row[] => [
    { key: scene.id, kind: 'scene', scene },
    ...linesOfScene(script, scene.id).map((line): Row => ({ key: line.id, kind: 'line', line })),
    ...(canAdd ? [{ key: `add ${scene.id}`, kind: 'add', scene } as const] : []),
  ]);

/** The whole play, scene after scene. */
export const ScriptList = ({ script, focusId, cuttingIds, notes, onLine, sceneTools, header, footer }: Props) => {
  const { t } = useTranslation();
  const canAdd = sceneTools !== undefined;
  const rows = useMemo(() => rowsOf(script, canAdd), [script, canAdd]);

  const renderRow = (row: Row): ReactElement => {
    if (row.kind === 'line') {
      const { line } = row;
      const foundMark = line.id === focusId ? 'found' : undefined;
      const mark = cuttingIds?.has(line.id) ? 'cutting' : foundMark;
      return (
        <LineRow characters={script.characters} line={line} mark={mark} note={notes?.get(line.id)} onPress={onLine} />
      );
    }
    const { scene } = row;
    if (row.kind === 'add') {
      return (
        <Button variant="link" icon="plus" label={t('editor.addLine')} onPress={() => sceneTools?.onAddLine(scene)} />
      );
    }
    return (
      <HeadingRow title={scene.title} detail={t('common.lines', { count: linesOfScene(script, scene.id).length })}>
        {sceneTools && (
          <IconButton
            icon="pencil-outline"
            hue="violet"
            label={t('editor.editSceneNamed', { title: scene.title })}
            onPress={() => sceneTools.onEdit(scene)}
          />
        )}
      </HeadingRow>
    );
  };

  return <LongList rows={rows} renderRow={renderRow} startKey={focusId} header={header} footer={footer} />;
};
