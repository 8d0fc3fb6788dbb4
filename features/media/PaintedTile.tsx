import pLimit from 'p-limit';
import { useEffect, useEffectEvent, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Composition } from '@/lib/canvas/composition';
import { type Size, tileWindow } from '@/lib/canvas/geometry';
import { slideSizeOf, windowsOf } from '@/lib/canvas/placement';
import { sceneOf } from '@/lib/canvas/sceneOf';
import { painter } from '@/lib/render/painter';

import { StoredImage } from './StoredImage';

interface Props {
  composition: Composition;
  slide?: number;
  /** In pixels. */
  size: Size;
  style?: StyleProp<ViewStyle>;
}

async function paint({ composition, slide = 0, size }: Props) {
  const { x = 0, y = 0 } = windowsOf(composition)[slide] ?? {};
  const tile = tileWindow(slideSizeOf(composition));
  const window = { ...tile, x: x + tile.x, y: y + tile.y };
  return painter.paintTile({ scene: sceneOf(composition), window }, size);
}

let mounted = 0;

/** The tile that a composition would have, as a plain image. It is empty if that can't be drawn. */
export function PaintedTile(props: Props) {
  // The one before stays underneath while the latest loads, or the tile would blink.
  const [layers, setLayers] = useState<{ uri: string; serial: number }[]>([]);
  const [inTurn] = useState(() => pLimit(1));
  const paintLatest = useEffectEvent(() => paint(props));
  const picture = JSON.stringify([props.composition, props.slide, props.size]);

  useEffect(() => {
    let isWanted = true;
    void inTurn(async () => {
      if (!isWanted) return;
      const uri = await paintLatest().catch(() => undefined);
      setLayers((all) =>
        uri ? [...all.slice(-1), { uri, serial: (all.at(-1)?.serial ?? 0) + 1 }] : [],
      );
    });
    return () => void (isWanted = false);
  }, [picture, inTurn]);

  useEffect(() => {
    mounted++;
    return () => void (--mounted === 0 && painter.forgetTiles());
  }, []);

  return (
    <View testID="painted-tile" style={props.style}>
      {layers.map(({ uri, serial }) => (
        <StoredImage key={serial} uri={uri} contentFit="cover" style={StyleSheet.absoluteFill} />
      ))}
    </View>
  );
}
