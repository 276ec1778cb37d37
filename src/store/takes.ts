import { appStore, bind } from './appStore';
import { connectionOf } from './engine/session';
import * as actions from './engine/takeActions';
import type { Take } from './types';

export const saveTake = bind(actions.saveTake);
export const deleteTake = bind(actions.deleteTake);
export const setSharesTakes = bind(actions.setSharesTakes);
export const retryUpload = bind(actions.retryUpload);
export const purgeDetached = bind(actions.purgeDetached);

/** An address that the player can open. */
export const takeUri = (id: string, take: Pick<Take, 'id'>): Promise<string> => actions.takeUri(appStore, id, take.id);

/** Resolves when all are ready. Otherwise their states tell which failed, and it throws the first reason. */
export const downloadTakes = async (id: string, takeIds: string[]): Promise<void> =>
  connectionOf(appStore).downloads.fetch(id, takeIds);
