import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { runPermissionPrompt } from '../appState';
import type { MicrophonePermission } from '../../src/services/device/audio';

export async function getPermission(): Promise<MicrophonePermission> {
  const { granted, canAskAgain } = await getRecordingPermissionsAsync();
  if (granted) return 'granted';
  // Android's status is `denied` also when an "Only this time" grant has expired.
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function requestPermission(): Promise<MicrophonePermission> {
  const { granted } = await runPermissionPrompt(requestRecordingPermissionsAsync);
  return granted ? 'granted' : 'denied';
}
