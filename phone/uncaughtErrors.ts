import { ignoreError } from '../src/lib/async';

const LISTENER_TIMEOUT_MS = 1000;

/** The platform's handler ends the process on a fatal error, so it runs after the listener. */
export function subscribeToUncaughtErrors(listener: (error: unknown) => Promise<void>): () => void {
  const platformHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    await waitWithTimeout(() => listener(error), LISTENER_TIMEOUT_MS).catch(ignoreError);
    platformHandler(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(platformHandler);
}

async function waitWithTimeout(task: () => Promise<void>, timeoutMs: number): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<void>((resolve) => {
    timer = setTimeout(resolve, timeoutMs);
  });
  try {
    await Promise.race([task(), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
