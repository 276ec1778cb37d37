import { useTranslation } from 'react-i18next';
import type { Member } from '../../core/contract/projects';
import { confirm, type Question } from '../components/kit/confirm';
import { showToast } from '../components/kit/toast';
import { leaveRoom, readmitMember, regenerateCode, removeMember, stopSharing } from '../store/rooms';

type Person = Pick<Member, 'userId' | 'displayName'>;

interface RoomActions {
  askToRegenerate: () => Promise<void>;
  askToStop: () => Promise<void>;
  askToLeave: () => Promise<void>;
  askToRemove: (member: Person) => Promise<void>;
  readmit: (member: Person) => Promise<void>;
}

const askFirst = async (question: Question, action: () => Promise<unknown>): Promise<void> => {
  if (await confirm({ ...question, isDestructive: true })) {
    await action();
  }
};

export const useRoomActions = (projectId: string): RoomActions => {
  const { t } = useTranslation();
  const question = (topic: 'regenerate' | 'stop' | 'leave' | 'remove', name = ''): Question => ({
    title: t(`room.${topic}Title`, { name }),
    message: t(`room.${topic}Message`),
    confirmLabel: t(`room.${topic}`),
  });

  return {
    askToRegenerate: () => askFirst(question('regenerate'), () => regenerateCode(projectId)),
    askToStop: () => askFirst(question('stop'), () => stopSharing(projectId)),
    askToLeave: () => askFirst(question('leave'), () => leaveRoom(projectId)),
    askToRemove: ({ userId, displayName }) =>
      askFirst(question('remove', displayName), () => removeMember(projectId, userId)),
    readmit: async ({ userId, displayName }) => {
      await readmitMember(projectId, userId);
      showToast(t('room.readmitted', { name: displayName }));
    },
  };
};
