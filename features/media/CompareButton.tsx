import { useEffect, useEffectEvent, useState } from 'react';

import { IconButton } from '@/components/IconButton';

/** A tap, as from a screen reader or a keyboard, shows the picture for this long. */
const SHORTEST_LOOK_MS = 700;

interface Props {
  disabled?: boolean;
  onCompare: (showsBefore: boolean) => void;
}

/** Shows the picture as it was, for as long as it is held. */
export function CompareButton({ disabled, onCompare }: Props) {
  const [isHeld, setHeld] = useState(false);
  const [isGlancing, setGlancing] = useState(false);
  const compare = useEffectEvent(onCompare);
  const showsBefore = (isHeld || isGlancing) && !disabled;

  useEffect(() => {
    if (!showsBefore) return;
    compare(true);
    return () => compare(false);
  }, [showsBefore]);

  useEffect(() => {
    if (!isGlancing) return;
    const timer = setTimeout(setGlancing, SHORTEST_LOOK_MS, false);
    return () => clearTimeout(timer);
  }, [isGlancing]);

  return (
    <IconButton
      icon={showsBefore ? 'eye' : 'eye-outline'}
      label="Hold to see it as it was"
      testID="adjust-compare"
      disabled={disabled}
      repeatable
      delayLongPress={250}
      onPressIn={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      onLongPress={() => setGlancing(false)}
      onPress={() => setGlancing(true)}
    />
  );
}
