import type { ClientMessage, LiveScene } from '../../core/contract/live';
import { appStore, useAppState } from './appStore';

export const useLiveScene = (id: string): LiveScene | null => useAppState((state) => state.liveScenes[id] ?? null);

export const useIsLiveConnected = (): boolean => useAppState((state) => state.isLiveConnected);

export const deviceId = (): string => appStore.state.getState().settings.deviceId;

/** Without a connection the message is dropped, but a scene that was entered is entered again. */
export const sendLive = (message: ClientMessage): void => appStore.connection?.live.send(message);
