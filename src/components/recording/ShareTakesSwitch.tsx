import { useNavigation } from '@react-navigation/native';
import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { canUploadTakes } from '../../../core/plans/gates';
import { setSharesTakes } from '../../store/takes';
import type { Project } from '../../store/types';
import { confirm } from '../kit/confirm';
import { SwitchRow } from '../kit/ToggleRow';

const canShare = (project: Project): boolean => project.isOnAccount && canUploadTakes(project);

/** Asks once a project, and only where a yes could be acted on. */
export const askToShareTakes = async (project: Project): Promise<void> => {
  if (project.sharesTakes === null && canShare(project)) {
    const isWanted = await confirm({
      title: translate('record.askTitle'),
      message: translate('record.askHint'),
      confirmLabel: translate('record.share'),
      cancelLabel: translate('record.keepPrivate'),
    });
    await setSharesTakes(project.id, isWanted);
  }
};

const stateOf = (
  project: Project,
): 'shareOn' | 'shareOff' | 'shareNeedsRoom' | 'shareNeedsPremium' | 'shareNeedsOwner' => {
  if (canShare(project)) {
    return project.sharesTakes ? 'shareOn' : 'shareOff';
  }
  if (!project.isOnAccount) {
    return 'shareNeedsRoom';
  }
  return project.role === 'owner' ? 'shareNeedsPremium' : 'shareNeedsOwner';
};

export const ShareTakesSwitch = ({ project }: { project: Project }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = stateOf(project);
  const isOn = project.sharesTakes === true;

  const handleChange = async (): Promise<void> => {
    if (isOn) {
      const question = {
        title: t('record.unshareTitle'),
        message: t('record.unshareHint'),
        confirmLabel: t('record.unshare'),
        isDestructive: true,
      };
      if (await confirm(question)) {
        await setSharesTakes(project.id, false);
      }
    } else if (state === 'shareNeedsRoom') {
      navigation.navigate('Share', { projectId: project.id });
    } else if (state === 'shareNeedsPremium') {
      navigation.navigate('Upgrade', { reason: 'share' });
    } else {
      await setSharesTakes(project.id, true);
    }
  };

  return (
    <SwitchRow
      label={t('record.share')}
      detail={t(`record.${state}`)}
      isOn={isOn}
      isDisabled={!isOn && state === 'shareNeedsOwner'}
      onChange={handleChange}
    />
  );
};
