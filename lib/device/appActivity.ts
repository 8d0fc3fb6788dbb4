import { AppState } from 'react-native';

let openSystemScreens = 0;

/** Android counts its picker, prompts and purchase sheet as leaving the app. Open them through this. */
export async function withSystemScreen<Result>(open: () => Promise<Result>) {
  openSystemScreens++;
  try {
    return await open();
  } finally {
    openSystemScreens--;
  }
}

/** Calls back on each return from the background, but not after a system prompt or a glance. */
export function onReturnToApp(listener: () => void) {
  let wasAway = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background' && openSystemScreens === 0) wasAway = true;
    if (state !== 'active' || !wasAway) return;
    wasAway = false;
    listener();
  });
  return () => subscription.remove();
}
