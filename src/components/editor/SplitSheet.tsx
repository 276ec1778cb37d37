import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { splitPoints } from '../../../core/script/splitLine';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { Sheet } from '../kit/Sheet';
import { openingWords } from './LineText';

interface Props {
  text: string;
  cursor: number;
  onSplit: (offset: number) => unknown;
  onClose: () => void;
}

export const SplitSheet = ({ text, cursor, onSplit, onClose }: Props) => {
  const { t } = useTranslation();
  const starts = [0, ...splitPoints(text, cursor)];
  return (
    <Sheet title={t('editor.splitTitle')} onClose={onClose}>
      <AppText variant="hint" isCentered>
        {t('editor.splitHint')}
      </AppText>
      {starts.map((start, index) => {
        const piece = text.slice(start, starts[index + 1]).trim();
        return (
          <Fragment key={start}>
            {start > 0 && (
              <Button
                isSmall
                variant="soft"
                hue="brown"
                icon="call-split"
                label={t('editor.splitHere')}
                accessibilityLabel={t('editor.splitBefore', { words: openingWords(piece) })}
                onPress={() => onSplit(start)}
              />
            )}
            <AppText variant="reading" isUserText>
              {piece}
            </AppText>
          </Fragment>
        );
      })}
    </Sheet>
  );
};
