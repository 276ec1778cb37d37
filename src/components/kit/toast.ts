import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { problemMessage } from '../../i18n/problemMessage';

export interface Toast {
  message: string;
  isError: boolean;
}

const SHOWN_MS = 3000;
const ERROR_SHOWN_MS = 8000;

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

const show = (toast: Toast): void => {
  clearTimeout(timer);
  useToast.setState({ toast });
  // A phone's screen reader does not notice an alert that merely appears.
  AccessibilityInfo.announceForAccessibility(toast.message);
  timer = setTimeout(() => useToast.setState({ toast: null }), toast.isError ? ERROR_SHOWN_MS : SHOWN_MS);
};

export const showToast = (message: string): void => show({ message, isError: false });

export const showProblem = (error: unknown): void => show({ message: problemMessage(error), isError: true });
