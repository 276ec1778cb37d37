import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { remainingChars } from '../../../core/plans/quota';
import { useAccount, useQuota } from '../../store/account';
import { QuotaMeter } from '../account/QuotaMeter';
import { AppText } from '../kit/AppText';
import { Notice } from '../kit/Notice';
import { Panel } from '../kit/Panel';

interface Props {
  charCount: number;
  isOver: boolean;
}

/** The script's length against what is left of the allowance. */
export const QuotaPanel = ({ charCount, isOver }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quota = useQuota();
  const isPremium = useAccount()?.user.plan === 'premium';
  const upgrade = { label: t('importing.upgrade'), onPress: () => navigation.navigate('Upgrade', { reason: 'quota' }) };
  return (
    <Panel>
      {isOver && (
        <Notice
          kind="warning"
          message={isPremium ? t('importing.overPremiumQuota') : t('importing.overQuota')}
          action={isPremium ? undefined : upgrade}
        />
      )}
      <AppText isCentered>{t('importing.cost', { chars: charCount, left: remainingChars(quota) })}</AppText>
      <QuotaMeter quota={quota} />
    </Panel>
  );
};
