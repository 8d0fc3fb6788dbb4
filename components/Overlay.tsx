import { type ReactNode, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { Layer } from './Layer';

/** Covers the app. Not a native modal, which iOS drops if the photo picker is still closing. */
export function Overlay({ label, children }: { label: string; children: ReactNode }) {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Layer level="dialog" role="dialog" aria-label={label}>
      {children}
    </Layer>
  );
}
