import { useTranslation } from 'react-i18next';
import type { Trouble } from '../../hooks/useLinePlayer';
import { Notice } from '../kit/Notice';

export const SoundNotice = ({ trouble }: { trouble: Trouble | null }) => {
  const { t } = useTranslation();
  return trouble && <Notice kind="warning" message={t(`rehearsal.${trouble}Trouble`)} />;
};
