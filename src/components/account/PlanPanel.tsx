import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../core/contract/accounts';
import { usePremium } from '../../hooks/usePremium';
import { useAccount, useQuota } from '../../store/account';
import { Button } from '../kit/Button';
import { Panel } from '../kit/Panel';
import { QuotaMeter } from './QuotaMeter';

const planOf = (user?: User): 'free' | 'trial' | 'premium' => (user?.isOnTrial ? 'trial' : (user?.plan ?? 'free'));

export const PlanPanel = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAccount()?.user;
  const quota = useQuota();
  const { restore } = usePremium('upgrade');
  const plan = planOf(user);
  const trialEndsAt = plan === 'trial' && user?.trialEndsAt;
  return (
    <Panel
      title={t(`account.${plan}Plan`)}
      hint={trialEndsAt ? t('account.trialEnds', { date: new Date(trialEndsAt) }) : undefined}
    >
      <QuotaMeter quota={quota} />
      {plan !== 'premium' && (
        <Button
          label={t(plan === 'trial' ? 'account.keepPremium' : 'account.getPremium')}
          icon="star-outline"
          variant={user ? 'filled' : 'soft'}
          onPress={() => navigation.navigate('Upgrade')}
        />
      )}
      <Button label={t('upgrade.restore')} variant="link" hue="navy" onPress={restore} />
    </Panel>
  );
};
