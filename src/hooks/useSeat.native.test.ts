import { renderHook } from '@testing-library/react-native';
import type { LiveScene } from '../../core/contract/live';
import { sendLive } from '../store/live';
import { useSeat } from './useSeat';

const mockView = { isInView: true };

jest.mock('../device/presence', () => ({ useIsInView: () => mockView.isInView }));
jest.mock('../store/live', () => ({ deviceId: () => 'mine', useIsLiveConnected: () => true, sendLive: jest.fn() }));

const sceneWith = (...deviceIds: string[]): LiveScene => ({
  id: 'run',
  sceneId: 'scene',
  lineId: 'line',
  step: 1,
  hostDeviceId: deviceIds[0],
  present: deviceIds.map((deviceId) => ({ deviceId, userId: deviceId })),
});

const sent = () => jest.mocked(sendLive).mock.calls.map(([message]) => message.type);

const sit = (scene: LiveScene) => renderHook((live: LiveScene) => useSeat('play', live), { initialProps: scene });

beforeEach(() => {
  jest.clearAllMocks();
  mockView.isInView = true;
});

it('steps out of the scene while the phone is locked, and back in afterwards', () => {
  const { rerender } = sit(sceneWith('mine', 'other'));
  mockView.isInView = false;
  rerender(sceneWith('mine', 'other'));
  rerender(sceneWith('other'));
  expect(sent()).toEqual(['leave']);

  mockView.isInView = true;
  rerender(sceneWith('other'));
  expect(sent()).toEqual(['leave', 'enter']);
});

it('keeps a scene open for the others while its starter is in another app', () => {
  mockView.isInView = false;
  const { rerender } = sit(sceneWith('mine'));
  expect(sent()).toEqual([]);

  rerender(sceneWith('mine', 'other'));
  expect(sent()).toEqual(['leave']);
});
