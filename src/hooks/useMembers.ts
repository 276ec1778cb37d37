import { useMemo } from 'react';
import type { Member } from '../../core/contract/projects';
import { useAccount } from '../store/account';
import type { ProjectContent } from '../store/types';

export interface RoomMember extends Member {
  isMe: boolean;
}

/** The room's people, with my roles as this device has them, which may be ahead of the server. */
export const useMembers = ({ members, myCharacterIds }: ProjectContent): RoomMember[] => {
  const myId = useAccount()?.user.id;
  return useMemo(
    () =>
      members.map((member) =>
        member.userId === myId ? { ...member, characterIds: myCharacterIds, isMe: true } : { ...member, isMe: false },
      ),
    [members, myCharacterIds, myId],
  );
};
