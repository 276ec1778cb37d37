import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Project } from '../../store/types';
import { Button } from '../kit/Button';
import { ButtonRow } from '../kit/ButtonRow';

const FOR_EVERYONE = [
  { screen: 'Voices', label: 'voices', icon: 'account-voice', hue: 'berry' },
  { screen: 'Recordings', label: 'recordings', icon: 'microphone-outline', hue: 'berry' },
  { screen: 'Export', label: 'export', icon: 'export-variant', hue: 'violet' },
] as const;

const ACTIONS = {
  owner: [
    { screen: 'Editor', label: 'edit', icon: 'pencil-outline', hue: 'brown' },
    { screen: 'Share', label: 'share', icon: 'share-variant-outline', hue: 'navy' },
    ...FOR_EVERYONE,
  ],
  member: [
    { screen: 'Editor', label: 'notes', icon: 'pencil-outline', hue: 'brown' },
    { screen: 'Share', label: 'room', icon: 'account-group-outline', hue: 'navy' },
    ...FOR_EVERYONE,
  ],
} as const;

export const ProjectActions = ({ project: { id: projectId, role, shared } }: { project: Project }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {shared && (
        <Button
          hue="navy"
          icon="account-group-outline"
          label={t('projects.together')}
          onPress={() => navigation.navigate('Together', { projectId })}
        />
      )}
      <ButtonRow isGrid>
        {ACTIONS[role].map(({ screen, label, icon, hue }) => (
          <Button
            key={screen}
            isSmall
            variant="soft"
            hue={hue}
            icon={icon}
            label={t(`projects.${label}`)}
            onPress={() => navigation.navigate(screen, { projectId })}
          />
        ))}
      </ButtonRow>
    </>
  );
};
