import type { CaptureInterruption, Microphone } from '../../../src/services/device/audio';

interface MicrophoneFixture {
  /** Has the permission. */
  microphone: Microphone;
  simulateInterruption(reason: CaptureInterruption): void;
}

const DETECTION_TIMEOUT_MS = 6000;

/** Needs fake timers. */
export function testMicrophoneContract(createFixture: () => MicrophoneFixture) {
  const listener = { onBuffer: jest.fn(), onInterruption: jest.fn() };
  let microphone: Microphone;
  let simulateInterruption: MicrophoneFixture['simulateInterruption'];
  let stopCapture: () => void;

  beforeEach(async () => {
    jest.clearAllMocks();
    ({ microphone, simulateInterruption } = createFixture());
    stopCapture = await microphone.startCapture(listener);
    await jest.advanceTimersByTimeAsync(1000);
  });
  afterEach(() => stopCapture());

  test('delivers a second of 16-bit audio in a second, as ten buffers', () => {
    const formats = listener.onBuffer.mock.calls.map(([samples, sampleRate]) => ({
      byteLength: samples.byteLength,
      length: samples.length,
      sampleRate,
    }));
    expect(formats).toEqual(Array(10).fill({ byteLength: 4410, length: 2205, sampleRate: 22_050 }));
  });

  test('reports no interruption while the input works', async () => {
    await jest.advanceTimersByTimeAsync(DETECTION_TIMEOUT_MS);
    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  test('calls no listener method after stopCapture', async () => {
    stopCapture();
    simulateInterruption('background');
    await jest.advanceTimersByTimeAsync(DETECTION_TIMEOUT_MS);
    expect(listener.onBuffer).toHaveBeenCalledTimes(10);
    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  describe.each(['call', 'routeChange', 'background', 'permission'] as const)(
    'after a %s interruption',
    (reason) => {
      beforeEach(async () => {
        simulateInterruption(reason);
        await jest.advanceTimersByTimeAsync(DETECTION_TIMEOUT_MS);
      });

      test('the reason has been reported once', () => {
        expect(listener.onInterruption.mock.calls).toEqual([[reason]]);
      });

      test('the capture has stopped all of its timers', () => {
        expect(jest.getTimerCount()).toBe(0);
      });

      test('stopCapture may still be called', () => {
        expect(stopCapture).not.toThrow();
      });
    },
  );

  test('getPermission reports a lost permission', async () => {
    simulateInterruption('permission');
    expect(await microphone.getPermission()).toBe('denied');
  });

  test('startCapture rejects without the permission', async () => {
    stopCapture();
    simulateInterruption('permission');
    await expect(microphone.startCapture(listener)).rejects.toThrow('permission');
  });
}
