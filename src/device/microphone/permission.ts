import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

export const askForMicrophone = async (): Promise<boolean> =>
  (await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted;
