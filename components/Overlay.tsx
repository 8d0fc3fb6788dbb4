import { omit } from 'es-toolkit';
import { type PropsWithChildren, useId, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { backToFront, Layer } from './Layer';
import type { OverlayProps } from './overlayProps';

const useOverlays = create<Record<string, Required<OverlayProps> & { id: string }>>(() => ({}));

/** Covers the app. Not a native modal, which iOS drops if the photo picker is still closing. */
export function Overlay({ label, level = 'overlay', children }: OverlayProps) {
  const id = useId();

  useLayoutEffect(() => {
    useOverlays.setState({ [id]: { id, label, level, children } });
  }, [id, label, level, children]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => useOverlays.setState((open) => omit(open, [id]), true);
  }, [id]);

  return null;
}

/** Wraps the app once, and draws every open overlay over it. */
export function OverlayHost({ children }: PropsWithChildren) {
  const overlays = backToFront(Object.values(useOverlays()));
  return (
    <>
      <View collapsable={false} aria-hidden={overlays.length > 0} style={styles.app}>
        {children}
      </View>
      {overlays.map(({ id, label, ...layer }) => (
        <Layer key={id} role="dialog" aria-label={label} {...layer} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
