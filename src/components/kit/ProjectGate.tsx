import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { memo, useEffect, type ReactNode } from 'react';
import { useProject, useProjectContent } from '../../store/projects';
import type { Project, ProjectContent } from '../../store/types';
import { Loading } from './Loading';
import { Screen } from './Screen';

export interface OpenProject {
  project: Project;
  content: ProjectContent;
}

interface Props {
  projectId: string;
  children: (open: OpenProject) => ReactNode;
}

/** A screen under another is not drawn again for each line that the one above it plays. */
const WhileFocused = memo(
  function WhileFocused({ render }: { isFocused: boolean; render: () => ReactNode }) {
    return render();
  },
  (_, next) => !next.isFocused,
);

/** Waits for a project to load. If it goes away, the list of projects says why. */
export const ProjectGate = ({ projectId, children }: Props) => {
  const navigation = useNavigation();
  const project = useProject(projectId);
  const content = useProjectContent(projectId);
  const isFocused = useIsFocused();
  const mustLeave = isFocused && !project;

  useEffect(() => {
    if (mustLeave) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Projects' }));
    }
  }, [mustLeave, navigation]);

  if (!project || !content) {
    return (
      <Screen title={project?.title}>
        <Loading />
      </Screen>
    );
  }
  return <WhileFocused isFocused={isFocused} render={() => children({ project, content })} />;
};
