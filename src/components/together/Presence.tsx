import { useTranslation } from 'react-i18next';
import type { RoomMember } from '../../hooks/useMembers';
import { listOf } from '../../i18n/listOf';
import { AppText } from '../kit/AppText';

export const Presence = ({ present }: { present: RoomMember[] }) => {
  const { t } = useTranslation();
  const names = listOf(present.map(({ displayName }) => displayName));
  return (
    <AppText variant="label" hue="green" isCentered>
      {t('together.present', { names })}
    </AppText>
  );
};
