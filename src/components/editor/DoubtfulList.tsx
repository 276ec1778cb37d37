import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { editLine } from '../../../core/script/lineEdits';
import type { Line } from '../../../core/script/script';
import { neighbourOf, sceneById, speakerNames } from '../../../core/script/selectors';
import type { ScriptEdits } from '../../hooks/useScriptEdits';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { ButtonRow } from '../kit/ButtonRow';
import { Card } from './Card';
import { LineRow } from './LineRow';
import { LongList } from './LongList';

interface Props {
  edits: ScriptEdits;
  lines: Line[];
  header: ReactNode;
  onLine: (line: Line) => void;
  onShow: (lineId: string) => void;
}

/** The lines that the extraction was least sure of, each under the line before it. */
export const DoubtfulList = ({ edits: { script, edit }, lines, header, onLine, onShow }: Props) => {
  const { t } = useTranslation();

  const renderRow = ({ line }: { line: Line }): ReactElement => {
    const previous = neighbourOf(script, line, -1);
    return (
      <Card testID="doubtful">
        <AppText variant="hint" isUserText numberOfLines={2}>
          {previous
            ? [...speakerNames(script, previous), previous.text].join(' · ')
            : sceneById(script, line.sceneId)?.title}
        </AppText>
        <LineRow characters={script.characters} line={line} mark="found" onPress={onLine} />
        <ButtonRow>
          <Button
            isSmall
            variant="soft"
            hue="green"
            label={t('editor.looksRight')}
            onPress={() => edit((present) => editLine(present, line.id, line))}
          />
          <Button
            isSmall
            variant="soft"
            hue="violet"
            label={t('editor.showInScript')}
            onPress={() => onShow(line.id)}
          />
        </ButtonRow>
      </Card>
    );
  };

  return (
    <LongList
      rows={lines.map((line) => ({ key: line.id, kind: 'line', line }))}
      renderRow={renderRow}
      header={
        <>
          {header}
          <AppText variant="hint" isCentered>
            {t('editor.doubtfulHint')}
          </AppText>
        </>
      }
    />
  );
};
