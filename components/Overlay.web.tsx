import { Modal } from 'react-native';

import type { OverlayProps } from './overlayProps';

/** A browser's modals draw themselves over the page. */
export { Fragment as OverlayHost } from 'react';

/** Covers the app, and keeps the keyboard's focus inside. */
export function Overlay({ label, children }: OverlayProps) {
  return (
    <Modal transparent aria-label={label}>
      {children}
    </Modal>
  );
}
