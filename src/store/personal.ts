import { bind } from './appStore';
import * as actions from './engine/personalActions';

export const setMyRoles = bind(actions.setMyRoles);
export const setVoice = bind(actions.setVoice);
export const saveNote = bind(actions.saveNote);
export const setHeardUser = bind(actions.setHeardUser);
