import { mapValues } from 'es-toolkit';
import { useLayoutEffect } from 'react';

import { squareAround, useShieldedTap } from './doubleTaps';

/** Covers the spot of a tap while a second one may follow. It lies in the body, as dialogs do. */
export function TapShield() {
  const tap = useShieldedTap();

  useLayoutEffect(() => {
    if (!tap) return;
    const shield = document.createElement('div');
    shield.dataset.testid = 'tap-shield';
    const square = mapValues(squareAround(tap), (length) => `${length}px`);
    Object.assign(shield.style, square, { position: 'fixed', zIndex: 10_000, cursor: 'pointer' });
    // Keeps the focus where it is, and stops the click of a finger that outstays the shield.
    for (const type of ['mousedown', 'touchstart']) {
      shield.addEventListener(type, (event) => event.preventDefault(), { passive: false });
    }
    document.body.append(shield);
    return () => shield.remove();
  }, [tap]);

  return null;
}
