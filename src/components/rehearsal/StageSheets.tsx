import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Playback } from '../../../core/rehearsal/playbackState';
import type { Send } from '../../hooks/usePlayback';
import type { ChangeOptions, StageOptions } from '../../hooks/useStageOptions';
import type { Roles } from '../../hooks/useStageRoles';
import { PickerSheet } from '../kit/Picker';
import type { OpenProject } from '../kit/ProjectGate';
import { NoteSheet } from './NoteSheet';
import { OptionsSheet } from './OptionsSheet';
import { RolesSheet } from './RolesSheet';
import { ScenesSheet } from './ScenesSheet';
import type { SheetName } from './StageHeader';

interface Props extends OpenProject {
  name: SheetName;
  playback: Playback;
  send: Send;
  roles: Roles;
  options: StageOptions;
  onChange: ChangeOptions;
  onClose: () => void;
}

const MODES = ['readAlong', 'cue', 'full'] as const;

export const StageSheets = ({ name, project, content, playback, send, roles, options, onChange, onClose }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { script } = playback.staging;
  const line = script.lines[playback.index];

  const handleJump = (sceneId: string): void => {
    send({ type: 'goToScene', sceneId });
    onClose();
  };
  const handleVoices = (): void => {
    onClose();
    navigation.navigate('Voices', { projectId: project.id });
  };

  switch (name) {
    case 'scenes':
      return (
        <ScenesSheet playback={playback} options={options} onChange={onChange} onJump={handleJump} onClose={onClose} />
      );
    case 'roles':
      return <RolesSheet script={script} roles={roles} onClose={onClose} />;
    case 'mode':
      return (
        <PickerSheet
          label={t('rehearsal.modeTitle')}
          options={MODES.map((value) => ({
            value,
            label: t(`rehearsal.mode.${value}`),
            detail: t(`rehearsal.modeHint.${value}`),
          }))}
          value={options.mode}
          onChange={(mode) => onChange({ mode, view: mode === 'readAlong' ? 'page' : 'card' })}
          onClose={onClose}
        />
      );
    case 'options':
      return <OptionsSheet options={options} onChange={onChange} onVoices={handleVoices} onClose={onClose} />;
    case 'note':
      return (
        <NoteSheet
          projectId={project.id}
          line={line}
          note={content.notes.find((note) => note.lineId === line.id && note.text)}
          onClose={onClose}
        />
      );
  }
};
