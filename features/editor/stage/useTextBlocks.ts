import { useEffect, useEffectEvent, useState } from 'react';

import type { Size } from '@/lib/canvas/geometry';
import { textLayersOf } from '@/lib/canvas/layers';
import { sizeOf } from '@/lib/canvas/placement';
import { textMark } from '@/lib/canvas/sceneOf';
import { isBlank } from '@/lib/canvas/text';
import type { Draft } from '@/lib/plan/draft';
import { isSame } from '@/lib/plan/isSame';
import { painter } from '@/lib/render/painter';

const UNMEASURED: Size = { width: 0, height: 0 };

/** Has the painter measure every text. Until it answers, a text keeps the size that it had. */
export function useTextBlocks(draft: Draft) {
  const [blocks, setBlocks] = useState<Record<string, Size>>({});
  const onMeasured = useEffectEvent((measured: typeof blocks) => {
    if (!isSame(measured, blocks)) setBlocks(measured);
  });

  useEffect(() => {
    let isCurrent = true;
    const measures = draft.parts.flatMap(({ key, composition }) =>
      textLayersOf(composition)
        .filter(({ text }) => !isBlank(text))
        .map(async (layer) => {
          const { width, height } = await painter.measureBlock(
            textMark(layer, sizeOf(composition)),
          );
          return [`${key}/${layer.id}`, { width, height }] as const;
        }),
    );
    // A font that fails to load is reported by Save, which needs it too.
    void Promise.allSettled(measures).then((results) => {
      const measured = Object.fromEntries(
        results.flatMap((each) => (each.status === 'fulfilled' ? [each.value] : [])),
      );
      if (isCurrent) onMeasured(measured);
    });
    return () => void (isCurrent = false);
  }, [draft]);

  return (key: string, layerId: string) => blocks[`${key}/${layerId}`] ?? UNMEASURED;
}
