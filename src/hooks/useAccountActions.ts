import { useTranslation } from 'react-i18next';
import { confirm } from '../components/kit/confirm';
import { showToast } from '../components/kit/toast';
import { countUnsent, deleteAccount, signOut } from '../store/account';

export const useAccountActions = (): Record<'askToSignOut' | 'askToDelete', () => Promise<void>> => {
  const { t } = useTranslation();

  const askToSignOut = async (): Promise<void> => {
    const count = countUnsent();
    const question = {
      title: t('account.unsentTitle'),
      message: t('account.unsent', { count }),
      confirmLabel: t('account.signOut'),
    };
    if (count === 0 || (await confirm(question))) {
      await signOut();
    }
  };

  const askToDelete = async (): Promise<void> => {
    const question = {
      title: t('account.deleteTitle'),
      message: t('account.deleteMessage'),
      confirmLabel: t('account.deleteAccount'),
    };
    if (await confirm({ ...question, isDestructive: true })) {
      await deleteAccount();
      showToast(t('account.deleted'));
    }
  };

  return { askToSignOut, askToDelete };
};
