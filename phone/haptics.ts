import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { ignoreError } from '../src/lib/async';
import type { Haptics } from '../src/services/device/system';

export const haptics: Haptics = {
  // The lightest impact, because the microphone picks up the motor.
  playTap: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError),
};
