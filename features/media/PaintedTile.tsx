import { delay } from 'es-toolkit';
import pLimit from 'p-limit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Composition } from '@/lib/canvas/composition';
import { type Size, tileWindow } from '@/lib/canvas/geometry';
import { slideSizeOf, windowsOf } from '@/lib/canvas/placement';
import { sceneOf } from '@/lib/canvas/sceneOf';
import { painter } from '@/lib/render/painter';
import { savedTileOf } from '@/lib/render/render';

import { StoredImage } from './StoredImage';

interface Props {
  composition: Composition;
  slide?: number;
  /** In pixels. */
  size: Size;
  /** After a pause, the quick sketch gives way to the thumbnail of the slide that would be saved. */
  settles?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface Layer {
  uri: string;
  serial: number;
  picture: string;
  isSettled: boolean;
}

/** No whole slide is drawn for someone who is running through the choices. */
const PAUSE_MS = 400;
const oneSlideAtATime = pLimit(1);

async function sketch({ composition, slide = 0, size }: Props) {
  const { x = 0, y = 0 } = windowsOf(composition)[slide] ?? {};
  const tile = tileWindow(slideSizeOf(composition));
  const window = { ...tile, x: x + tile.x, y: y + tile.y };
  return painter.paintTile({ scene: sceneOf(composition), window }, size);
}

let mounted = 0;
let serials = 0;

/** The one before stays underneath while the latest loads, or the tile would blink. */
function useLayers() {
  const [layers, setLayers] = useState<Layer[]>([]);
  const held = useRef<Layer[] | null>(null);

  useEffect(() => {
    held.current = [];
    mounted++;
    return () => {
      for (const { uri } of held.current ?? []) painter.letGoOf(uri);
      held.current = null;
      if (--mounted === 0) painter.forgetTiles();
    };
  }, []);

  /** Nothing empties the tile. */
  function show(latest?: Omit<Layer, 'serial'>) {
    const all = [...(held.current ?? []), ...(latest ? [{ ...latest, serial: ++serials }] : [])];
    const kept = held.current && latest ? all.splice(-2) : [];
    for (const { uri } of all) painter.letGoOf(uri);
    held.current &&= kept;
    setLayers(kept);
  }

  return [layers, show] as const;
}

/** The tile that a composition would have, as a plain image. It is empty if that can't be drawn. */
export function PaintedTile(props: Props) {
  const { composition, slide = 0, size, settles = false, style } = props;
  const [layers, show] = useLayers();
  const [inTurn] = useState(() => pLimit(1));
  const picture = JSON.stringify([composition, slide, size]);
  const shown = layers.slice(-1).find((top) => top.picture === picture);
  const isSketched = shown?.isSettled === false;

  const showSketch = useEffectEvent(async () => {
    const uri = await sketch(props).catch(() => undefined);
    show(uri ? { uri, picture, isSettled: false } : undefined);
  });
  const showSaved = useEffectEvent(async (signal: AbortSignal) => {
    if (signal.aborted) return;
    const uri = await savedTileOf(composition, slide, { signal });
    if (signal.aborted) painter.letGoOf(uri);
    else show({ uri, picture, isSettled: true });
  });

  useEffect(() => {
    let isWanted = true;
    void inTurn(async () => isWanted && showSketch());
    return () => void (isWanted = false);
  }, [picture, inTurn]);

  useEffect(() => {
    if (!settles || !isSketched) return;
    const job = new AbortController();
    const { signal } = job;
    const settling = delay(PAUSE_MS, { signal }).then(() =>
      oneSlideAtATime(() => showSaved(signal)),
    );
    // If it fails the sketch stays, and saving says why.
    void Promise.allSettled([settling]);
    return () => job.abort();
  }, [settles, isSketched]);

  return (
    <View testID="painted-tile" aria-busy={settles && !shown?.isSettled} style={style}>
      {layers.map(({ uri, serial }) => (
        <StoredImage key={serial} uri={uri} contentFit="cover" style={StyleSheet.absoluteFill} />
      ))}
    </View>
  );
}
