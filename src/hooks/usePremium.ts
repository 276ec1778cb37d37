import { useTranslation } from 'react-i18next';
import { billing } from '../api/billing';
import { showToast } from '../components/kit/toast';
import { getAccount, refreshAccount } from '../store/account';
import { useSignInFirst } from './useSignInFirst';

type PremiumActions = Record<'startTrial' | 'purchase' | 'restore' | 'checkGrant', () => Promise<void>>;

const isPremium = (): boolean => getAccount()?.user.plan === 'premium';

/** The ways to Premium. Each asks for sign-in when needed, says how it went, and calls back once the plan is Premium. */
export const usePremium = (purpose: 'share' | 'upgrade', onPremium?: () => void): PremiumActions => {
  const { t } = useTranslation();
  const signInFirst = useSignInFirst(purpose);

  const attempt = (action: () => Promise<unknown>, whenStillFree: string) => async (): Promise<void> => {
    if (!(await signInFirst())) {
      return;
    }
    await action();
    showToast(isPremium() ? t('upgrade.active') : whenStillFree);
    if (isPremium()) {
      onPremium?.();
    }
  };

  return {
    // The account just signed in to may turn out to be Premium already.
    startTrial: attempt(async () => isPremium() || billing.startTrial(), t('upgrade.notGranted')),
    purchase: attempt(() => billing.purchase(), t('upgrade.notGranted')),
    restore: attempt(() => billing.restore(), t('upgrade.nothingToRestore')),
    checkGrant: attempt(refreshAccount, t('upgrade.notGranted')),
  };
};
