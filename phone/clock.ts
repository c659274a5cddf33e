import type { Clock } from '../src/services/device/input';

/**
 * React Native's `performance.now()` and its touch timestamps are the same clock, milliseconds of
 * uptime, so no offset is needed. iOS uses `mach_absolute_time`, as `UITouch.timestamp` does, and
 * Android uses `CLOCK_MONOTONIC`, as `MotionEvent.getEventTime()` does.
 */
export const clock: Clock = {
  getTimeMs: () => performance.now(),
  // A press made by a screen reader, a switch or a key is not a touch and has no timestamp.
  convertTouchTime: (touchTimestamp) =>
    Number.isFinite(touchTimestamp) ? touchTimestamp : performance.now(),
};
