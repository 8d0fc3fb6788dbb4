import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { goBack } from '@/components/Header';

let guarded: { path: string; mustAsk: () => boolean } | undefined;

// The router follows the browser's Back button without asking the screen. This hides the step from
// it, takes the step back, and goes back the way that does ask. It must listen before the router.
window.addEventListener('popstate', (event) => {
  if (!guarded?.mustAsk() || location.pathname === guarded.path) return;
  event.stopImmediatePropagation();
  history.forward();
  goBack();
});

/** Holds the browser's Back button to the same question as the header's, on the screen at `path`. */
export function useBrowserBack(path: string, mustAsk: () => boolean) {
  useFocusEffect(
    useCallback(() => {
      guarded = { path, mustAsk };
      return () => {
        if (guarded?.mustAsk === mustAsk) guarded = undefined;
      };
    }, [path, mustAsk]),
  );
}
