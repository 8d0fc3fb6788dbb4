// A carousel's slides share one shape, and the person is told what that costs.
import { sumBy } from 'es-toolkit';

import { notify } from '@/components/Toast';
import { countOf } from '@/components/wording';
import type { Composition } from '@/lib/canvas/composition';
import { withFit } from '@/lib/canvas/edits';
import { cellsOf, slideSizeOf } from '@/lib/canvas/placement';
import { cropFacts } from '@/lib/canvas/sharpness';
import { type Draft, inPart } from '@/lib/plan/draft';

import type { History } from './history';

const croppedPercent = (composition: Composition) =>
  sumBy(cellsOf(composition), ({ photo, box }) =>
    photo ? cropFacts(photo, box).croppedPercent : 0,
  );

/** `before` holds the draft's parts, in order, each still in its own shape. */
export function sayWhatIsCropped(history: History<Draft>, before: { composition: Composition }[]) {
  const { parts } = history.get();
  const reshaped = parts.flatMap((part, index) => {
    const was = before[index]?.composition ?? part.composition;
    const isCropped = croppedPercent(part.composition) > croppedPercent(was);
    return slideSizeOf(was).height === slideSizeOf(part.composition).height
      ? []
      : { ...part, isCropped };
  });
  if (!reshaped[0]) return;
  const shape = `Every slide is ${reshaped[0].composition.ratio}`;
  const cropped = reshaped.filter(({ isCropped }) => isCropped);
  if (cropped.length === 0) return notify(`${shape} now.`);
  notify(`${shape}, which crops ${countOf(cropped.length, 'picture')}.`, {
    label: 'Show whole',
    onPress: () =>
      history.change((draft) =>
        cropped.reduce((all, { key }) => inPart(key, withFit('fit'))(all), draft),
      ),
  });
}
