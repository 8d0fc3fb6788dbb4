import { useResolved } from '@/components/useResolved';
import { ORIGIN, type Size } from '@/lib/canvas/geometry';
import { textLayersOf } from '@/lib/canvas/layers';
import { sizeOf } from '@/lib/canvas/placement';
import { textMark } from '@/lib/canvas/sceneOf';
import { isBlank } from '@/lib/canvas/text';
import type { Draft } from '@/lib/plan/draft';
import { painter } from '@/lib/render/painter';

export type Block = Size & { faces?: number[] };
const UNMEASURED: Block = { width: 0, height: 0 };

/** Has the painter measure every text. Until it answers, a text keeps the size that it had. */
export function useTextBlocks(draft: Draft) {
  const texts = draft.parts.flatMap(({ key, composition }) =>
    textLayersOf(composition)
      .filter(({ text }) => !isBlank(text))
      .map((layer) => ({
        name: `${key}/${layer.id}`,
        mark: textMark({ ...layer, ...ORIGIN }, sizeOf(composition)),
      })),
  );
  // A font that fails to load is reported by Save, which needs it too.
  const measure = async ({ name, mark }: (typeof texts)[number]) => ({
    name,
    block: await painter.measureBlock(mark).catch(() => UNMEASURED),
  });
  const measured = useResolved(JSON.stringify(texts), () => Promise.all(texts.map(measure)), []);
  return (key: string, layerId: string): Block =>
    measured.find(({ name }) => name === `${key}/${layerId}`)?.block ?? UNMEASURED;
}
