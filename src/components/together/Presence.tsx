import { useTranslation } from 'react-i18next';
import type { RoomMember } from '../../hooks/useMembers';
import { AppText } from '../kit/AppText';

export const Presence = ({ present }: { present: RoomMember[] }) => {
  const { t } = useTranslation();
  const names = present.map(({ displayName }) => displayName).join(t('common.listSeparator'));
  return (
    <AppText variant="label" hue="green" isCentered>
      {t('together.present', { names })}
    </AppText>
  );
};
