import type { Client, Reply, Upload } from '../api/client';
import { appStore } from './appStore';
import { connectionOf } from './engine/session';

/** Calls a route as the signed-in user. Signed out, it throws `unauthorized` and makes no request. */
export const request: Client['request'] = async (route, options) =>
  connectionOf(appStore).client.request(route, options);

export const uploadDocument = async (document: Upload, signal?: AbortSignal): Promise<Reply<'POST /import'>> =>
  connectionOf(appStore).client.uploadDocument(document, signal);
