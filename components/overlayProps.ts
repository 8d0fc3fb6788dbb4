import type { ReactNode } from 'react';

export interface OverlayProps {
  label: string;
  /** A question stays in front of overlays that open after it, since they may wait for its answer. */
  level?: 'overlay' | 'question';
  /** Drawn at the app's root, where the contexts around the overlay don't reach. */
  children: ReactNode;
}
