import { useTranslation } from 'react-i18next';
import type { Member } from '../../../core/contract/projects';
import { MAX_ROOM_MEMBERS } from '../../../core/plans/limits';
import { speakerNames } from '../../../core/script/selectors';
import { useMembers } from '../../hooks/useMembers';
import { useRoomActions } from '../../hooks/useRoomActions';
import { listOf } from '../../i18n/listOf';
import { Badge } from '../kit/Badge';
import { Button } from '../kit/Button';
import { IconButton } from '../kit/IconButton';
import { ListRow } from '../kit/ListRow';
import { Panel } from '../kit/Panel';
import type { OpenProject } from '../kit/ProjectGate';

export const MemberList = ({ project, content }: OpenProject) => {
  const { t } = useTranslation();
  const members = useMembers(content);
  const { askToRemove, readmit } = useRoomActions(project.id);
  const isOwner = project.role === 'owner';

  const rolesOf = ({ characterIds }: Member): string =>
    listOf(speakerNames(content.script, { characterIds, isDirection: false })) || t('room.noRole');

  const renderTrailing = (member: (typeof members)[number]) => {
    if (member.isMe || member.role === 'owner') {
      return <Badge hue={member.isMe ? 'green' : 'navy'} label={t(member.isMe ? 'room.you' : 'room.owner')} />;
    }
    const label = t('room.removeMember', { name: member.displayName });
    return (
      isOwner && (
        <IconButton icon="account-remove-outline" hue="red" label={label} onPress={() => askToRemove(member)} />
      )
    );
  };

  return (
    <>
      <Panel
        title={t('room.members', { present: members.length, limit: MAX_ROOM_MEMBERS })}
        hint={members.length > 1 ? undefined : t('room.nobodyYet')}
      >
        {members.map((member) => (
          <ListRow
            key={member.userId}
            title={member.displayName}
            detail={rolesOf(member)}
            trailing={renderTrailing(member)}
          />
        ))}
      </Panel>
      {content.removedMembers.length > 0 && (
        <Panel title={t('room.removed')} hint={t('room.removedHint')}>
          {content.removedMembers.map((member) => (
            <ListRow
              key={member.userId}
              title={member.displayName}
              trailing={
                <Button
                  isSmall
                  variant="soft"
                  hue="navy"
                  label={t('room.readmit')}
                  accessibilityLabel={t('room.readmitMember', { name: member.displayName })}
                  onPress={() => readmit(member)}
                />
              }
            />
          ))}
        </Panel>
      )}
    </>
  );
};
