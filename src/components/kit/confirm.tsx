import { t } from 'i18next';
import { Alert } from 'react-native';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export const confirm = ({ title, message, confirmLabel, cancelLabel, isDestructive }: Question): Promise<boolean> =>
  new Promise((resolve) => {
    const buttons = [
      { text: cancelLabel ?? t('common.cancel'), style: 'cancel' as const, onPress: () => resolve(false) },
      { text: confirmLabel, style: isDestructive ? ('destructive' as const) : undefined, onPress: () => resolve(true) },
    ];
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
  });

/** Phones have a dialog of their own. */
export const ConfirmHost = (): null => null;
