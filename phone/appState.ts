import { AppState } from 'react-native';

let openPromptCount = 0;

/** Android reports `background` while a permission prompt covers the app. That report is ignored. */
export async function runPermissionPrompt<Result>(prompt: () => Promise<Result>): Promise<Result> {
  openPromptCount += 1;
  try {
    return await prompt();
  } finally {
    openPromptCount -= 1;
  }
}

/** `inactive`, which iOS reports under a prompt or Control Centre, counts as the foreground. */
export function subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
  let wasForeground = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    const isForeground = state !== 'background' || openPromptCount > 0;
    if (isForeground === wasForeground) return;
    wasForeground = isForeground;
    listener(isForeground);
  });
  return () => subscription.remove();
}
