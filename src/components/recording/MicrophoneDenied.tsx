import { useTranslation } from 'react-i18next';
import { openSystemSettings } from '../../device/systemSettings';
import { Notice } from '../kit/Notice';

export const MicrophoneDenied = () => {
  const { t } = useTranslation();
  return openSystemSettings ? (
    <Notice
      kind="error"
      message={t('record.denied')}
      action={{ label: t('record.openSettings'), onPress: openSystemSettings }}
    />
  ) : (
    <Notice kind="error" message={t('record.deniedInBrowser')} />
  );
};
