import { environment } from '../environment';
import { resetAppState, setAppState } from './doubles/appState';

const mockWakeLockTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => void mockWakeLockTags.add(tag),
  deactivateKeepAwake: async (tag: string) => void mockWakeLockTags.delete(tag),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ja' }, { languageCode: null }, { languageCode: 'en' }],
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('getPreferredLanguages skips a locale without a language', () => {
  expect(environment.getPreferredLanguages()).toEqual(['ja', 'en']);
});

test('the screen stays awake until every caller has released it', async () => {
  const releaseFirst = environment.keepScreenAwake();
  const releaseSecond = environment.keepScreenAwake();
  releaseFirst();
  await jest.runAllTimersAsync();
  expect(mockWakeLockTags.size).toBe(1);
  releaseSecond();
  await jest.runAllTimersAsync();
  expect(mockWakeLockTags.size).toBe(0);
});

test('subscribeToForeground counts a system overlay as leaving, and reports each change once', () => {
  resetAppState();
  const listener = jest.fn();
  environment.subscribeToForeground(listener);
  (['inactive', 'active', 'inactive', 'background', 'active'] as const).forEach(setAppState);
  expect(listener.mock.calls).toEqual([[false], [true], [false], [true]]);
});

describe('subscribeToUncaughtErrors', () => {
  const error = new TypeError('uncaught');
  const platformHandler = jest.fn();

  beforeEach(() => {
    platformHandler.mockClear();
    ErrorUtils.setGlobalHandler(platformHandler);
  });

  function raiseFatalError(listener) {
    environment.subscribeToUncaughtErrors(listener);
    ErrorUtils.getGlobalHandler()(error, true);
  }

  test('passes the error to the listener', () => {
    const listener = jest.fn(async () => {});
    raiseFatalError(listener);
    expect(listener).toHaveBeenCalledWith(error);
  });

  test("runs the platform's handler after the listener has finished", async () => {
    raiseFatalError(() => new Promise((resolve) => setTimeout(resolve, 100)));
    await jest.advanceTimersByTimeAsync(99);
    expect(platformHandler).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(platformHandler.mock.calls).toEqual([[error, true]]);
  });

  test.each([
    ['rejects', () => Promise.reject(new Error('No space left'))],
    ['never settles', () => new Promise(() => {})],
  ])("runs the platform's handler when the listener %s", async (_, listener) => {
    raiseFatalError(listener);
    await jest.advanceTimersByTimeAsync(1000);
    expect(platformHandler.mock.calls).toEqual([[error, true]]);
  });

  test("restores the platform's handler on unsubscribe", () => {
    const unsubscribe = environment.subscribeToUncaughtErrors(async () => {});
    unsubscribe();
    expect(ErrorUtils.getGlobalHandler()).toBe(platformHandler);
  });
});
