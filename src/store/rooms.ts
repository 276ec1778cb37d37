import { bind } from './appStore';
import * as actions from './engine/roomActions';

export const shareProject = bind(actions.shareProject);
export const regenerateCode = bind(actions.regenerateCode);
export const stopSharing = bind(actions.stopSharing);
export const joinRoom = bind(actions.joinRoom);
export const leaveRoom = bind(actions.leaveRoom);
export const removeMember = bind(actions.removeMember);
export const readmitMember = bind(actions.readmitMember);
