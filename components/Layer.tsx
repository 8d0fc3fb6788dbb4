import { sortBy } from 'es-toolkit';
import { useEffect, useId, useLayoutEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View, type ViewProps } from 'react-native';
import { create } from 'zustand';

const LEVELS = ['screens', 'sheet', 'overlay', 'question'] as const;
type Level = (typeof LEVELS)[number];

/** Takes layers in the order that they opened. */
export const backToFront = <Open extends { level: Level }>(layers: Open[]) =>
  sortBy(layers, [({ level }) => LEVELS.indexOf(level)]);

const useLayers = create<{ id: string; level: Level }[]>(() => []);

/**
 * Fills the app. Screen readers reach the layer in front and no other, so a layer must never be
 * drawn inside another, which would hide it too.
 */
export function Layer({ level, ...props }: ViewProps & { level: Level }) {
  const id = useId();
  const view = useRef<View>(null);
  const isCovered = useLayers((open) => open.slice(0, -1).some((layer) => layer.id === id));

  useLayoutEffect(() => {
    useLayers.setState((open) => backToFront([...open, { id, level }]), true);
    return () => useLayers.setState((open) => open.filter((layer) => layer.id !== id), true);
  }, [id, level]);

  // A screen reader's cursor would stay on what has just been hidden.
  useEffect(() => {
    if (isCovered || level === 'screens' || !view.current) return;
    AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
  }, [isCovered, level]);

  return (
    <View ref={view} collapsable={false} aria-hidden={isCovered} style={styles.layer} {...props} />
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
