import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While active, Android's back button calls `dismiss` instead of leaving the screen. */
export function useDismiss(isActive: boolean, dismiss: () => void) {
  const onBack = useEffectEvent(dismiss);
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
