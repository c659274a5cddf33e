import { AppState, type AppStateStatus } from 'react-native';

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

/** iOS reports `inactive` under a call banner or Control Centre. Audio carries on through that. */
export function subscribeToForeground(
  listener: (isForeground: boolean) => void,
  absentStates: readonly AppStateStatus[] = ['background'],
): () => void {
  let wasForeground = !absentStates.includes(AppState.currentState);
  const subscription = AppState.addEventListener('change', (state) => {
    const isForeground = !absentStates.includes(state) || openPromptCount > 0;
    if (isForeground === wasForeground) return;
    wasForeground = isForeground;
    listener(isForeground);
  });
  return () => subscription.remove();
}
