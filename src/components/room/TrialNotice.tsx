import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DAY_MS } from '../../../core/plans/subscription';
import { useNow } from '../../hooks/useNow';
import { useAccount } from '../../store/account';
import type { Project } from '../../store/types';
import { Notice } from '../kit/Notice';

const SOON_MS = 3 * DAY_MS;

interface Props {
  project: Project;
  isOnlyWhenSoon?: boolean;
}

/** Tells the owner of a room that rests on a trial when that ends. */
export const TrialNotice = ({ project, isOnlyWhenSoon }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAccount()?.user;
  const now = useNow();
  if (!project.shared || project.role !== 'owner' || !user?.isOnTrial || !user.trialEndsAt) {
    return null;
  }
  const date = new Date(user.trialEndsAt);
  const isSoon = date.getTime() - now < SOON_MS;
  if (isOnlyWhenSoon && !isSoon) {
    return null;
  }
  const action = { label: t('account.keepPremium'), onPress: () => navigation.navigate('Upgrade') };
  return <Notice kind={isSoon ? 'warning' : 'info'} message={t('room.trialEnds', { date })} action={action} />;
};
