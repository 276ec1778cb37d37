import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { openDatabase } from './database';
import { watchNetwork } from './network';
import { secrets } from './secrets';
import { defaultServerUrl } from './serverAddress';
import { takeFiles } from './takeFiles';

const mockStatement = { executeAsync: jest.fn(), finalizeAsync: jest.fn() };
const mockSqlite = { execAsync: jest.fn(), prepareAsync: async () => mockStatement };

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => mockSqlite }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
// Only the keychain itself is replaced, so that the library's own checks of keys and values run.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const keychain = new Map<string, string>();
  return {
    getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => keychain.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => keychain.delete(key),
  };
});

const AUDIO = new Uint8Array([1, 2, 3, 4]);

afterEach(() => jest.restoreAllMocks());

describe('take files', () => {
  it('lie among the documents, which the system never clears', async () => {
    expect([await takeFiles.list(), await takeFiles.read('a.m4a')]).toEqual([[], null]);
    await takeFiles.write('a.m4a', AUDIO);
    await takeFiles.write('b.m4a', AUDIO);
    expect(await takeFiles.uri('a.m4a')).toBe(`${Paths.document.uri}takes/a.m4a`);
    expect([...((await takeFiles.read('a.m4a')) ?? [])]).toEqual([...AUDIO]);

    await takeFiles.remove('a.m4a');
    await takeFiles.remove('a.m4a');
    expect(await takeFiles.list()).toEqual(['b.m4a']);
  });

  it('report a full disk, before the write or after a short one', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(2);
    await expect(takeFiles.write('c.m4a', AUDIO)).rejects.toThrow('storage_full');

    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(function writeHalf(this: File) {
      write.call(this, AUDIO.slice(0, 2));
    });
    await expect(takeFiles.write('c.m4a', AUDIO)).rejects.toThrow('storage_full');
  });
});

it('keeps a secret until it is removed', async () => {
  await secrets.set('session', '{"token":"abc"}');
  expect(await secrets.get('session')).toBe('{"token":"abc"}');
  await secrets.remove('session');
  expect(await secrets.get('session')).toBeNull();
});

it('opens a database that is on disk at each commit, and passes on why a write has failed', async () => {
  const database = await openDatabase({ onLost: jest.fn(), onKeptWaiting: jest.fn() });
  if (typeof database === 'string') {
    throw new Error(database);
  }
  expect(mockSqlite.execAsync).toHaveBeenCalledWith(expect.stringContaining('synchronous = FULL'));

  mockStatement.executeAsync.mockRejectedValue(new Error('Error code 13: database or disk is full'));
  mockStatement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));
  await expect(database.run('INSERT INTO settings VALUES (?, ?)', ['id', "it's"])).rejects.toThrow('disk is full');
  expect(mockStatement.executeAsync).toHaveBeenCalledWith(['id', "it's"]);
  expect(mockStatement.finalizeAsync).toHaveBeenCalled();
});

it('counts a network without internet as one, reports it once, and looks again when the app comes to the front', () => {
  const listener = jest.fn();
  const onAppState = jest.spyOn(AppState, 'addEventListener');
  watchNetwork(listener);
  const [onNetwork] = jest.mocked(addNetworkStateListener).mock.calls[0];
  onNetwork({ isConnected: false });
  onNetwork({ isConnected: true, isInternetReachable: false });
  onNetwork({ isConnected: true, isInternetReachable: false });
  onAppState.mock.calls[0][1]('background');
  onAppState.mock.calls[0][1]('active');
  expect(listener.mock.calls.flat()).toEqual([false, true, true]);
});

it('finds the backend on the machine that runs the dev server', () => {
  Object.assign(Constants.expoConfig ?? {}, { hostUri: '192.168.1.20:8081' });
  expect(defaultServerUrl()).toBe('http://192.168.1.20:8080');
});
