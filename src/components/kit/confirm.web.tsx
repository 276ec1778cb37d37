import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { AppText } from './AppText';
import { Button } from './Button';
import type { Question } from './confirm';
import { Sheet } from './Sheet';

const useAsked = create<{ asked?: Question & { resolve: (isConfirmed: boolean) => void } }>(() => ({}));

const answer = (isConfirmed: boolean): void => {
  useAsked.getState().asked?.resolve(isConfirmed);
  useAsked.setState({ asked: undefined });
};

export const confirm = (question: Question): Promise<boolean> =>
  new Promise((resolve) => {
    answer(false);
    useAsked.setState({ asked: { ...question, resolve } });
  });

export const ConfirmHost = () => {
  const { t } = useTranslation();
  const { asked } = useAsked();
  if (!asked) {
    return null;
  }
  return (
    <Sheet title={asked.title} onClose={() => answer(false)}>
      <AppText variant="reading" isCentered>
        {asked.message}
      </AppText>
      <Button label={asked.confirmLabel} hue={asked.isDestructive ? 'red' : 'blue'} onPress={() => answer(true)} />
      <Button label={asked.cancelLabel ?? t('common.cancel')} hue="navy" variant="soft" onPress={() => answer(false)} />
    </Sheet>
  );
};
