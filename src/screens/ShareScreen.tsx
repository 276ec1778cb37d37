import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { PremiumOffer } from '../components/account/PremiumOffer';
import { ProjectGate, type OpenProject } from '../components/kit/ProjectGate';
import { NewRoom } from '../components/room/NewRoom';
import { OpenRoom } from '../components/room/OpenRoom';
import { useFreshAccount } from '../hooks/useFreshAccount';
import type { ScreenProps } from '../navigation/routes';

const Share = ({ project, content }: OpenProject) => {
  const navigation = useNavigation();
  const isPremium = useFreshAccount()?.user.plan === 'premium';
  const [wasShared, setWasShared] = useState(false);
  if (project.shared && !wasShared) {
    setWasShared(true);
  }

  // A room that has just been closed, here or on another device, must not be opened again.
  const mustLeave = useIsFocused() && wasShared && !project.shared;
  useEffect(() => {
    if (mustLeave) {
      navigation.goBack();
    }
  }, [mustLeave, navigation]);

  if (wasShared || project.shared) {
    return <OpenRoom project={project} content={content} />;
  }
  return isPremium ? <NewRoom projectId={project.id} /> : <PremiumOffer reason="share" />;
};

export const ShareScreen = ({ route }: ScreenProps<'Share'>) => (
  <ProjectGate projectId={route.params.projectId}>{(open) => <Share {...open} />}</ProjectGate>
);
