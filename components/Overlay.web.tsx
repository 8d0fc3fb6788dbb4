import type { ReactNode } from 'react';
import { Modal } from 'react-native';

/** Covers the app, and keeps the keyboard's focus inside. */
export function Overlay({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Modal transparent aria-label={label}>
      {children}
    </Modal>
  );
}
