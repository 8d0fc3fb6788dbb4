import { AppState } from 'react-native';

/** Calls back on each return from the background, but not after a system prompt or a glance. */
export function onReturnToApp(listener: () => void) {
  let wasAway = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') wasAway = true;
    if (state !== 'active' || !wasAway) return;
    wasAway = false;
    listener();
  });
  return () => subscription.remove();
}
