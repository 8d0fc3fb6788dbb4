import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android tells of the keyboard only once it has moved.
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

/** Always false in a browser, which makes room for its keyboard by itself. */
export function useIsKeyboardUp() {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setIsUp(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setIsUp(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isUp;
}
