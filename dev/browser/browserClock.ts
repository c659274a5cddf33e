import type { Clock } from '../../src/services/device/input';

export const browserClock: Clock = {
  getTimeMs: () => performance.now(),
  // DOM events use this clock. react-native-web sets no `timestamp` on a click or a key press.
  convertTouchTime: (touchTimestamp) =>
    Number.isFinite(touchTimestamp) ? touchTimestamp : performance.now(),
};
