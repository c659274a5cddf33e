import { BackHandler } from 'react-native';
import type { SystemBack } from '../src/services/device/input';

export const systemBack: SystemBack = {
  subscribe(listener) {
    // BackHandler calls the latest handler first, and stops at one that returns true.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
