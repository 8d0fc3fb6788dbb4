// The rows for a draft's lengths and colours, which read the same in every editor.
import { SliderField } from '@/components/SliderField';
import { BORDER_PX, PADDING_PX, RADIUS_PX, TEXT_PT } from '@/constants/limits';
import { type Composition, photosOf } from '@/lib/canvas/composition';

import { ColorField } from './ColorField';
import type { Draft } from './draft';

const LENGTHS = {
  borderPx: { label: 'Border', unit: 'px', range: BORDER_PX, testID: 'border-width' },
  radiusPx: { label: 'Corners', unit: 'px', range: RADIUS_PX, testID: 'corner-radius' },
  paddingPx: { label: 'Padding', unit: 'px', range: PADDING_PX, testID: 'padding' },
  footPx: { label: 'Extra below', unit: 'px', range: PADDING_PX, testID: 'foot' },
  sizePt: { label: 'Size', unit: 'pt', range: TEXT_PT, testID: 'text-size' },
};

const COLORS = {
  borderColor: { label: 'Border colour', testID: 'border-color' },
  bgColor: { label: 'Background colour', testID: 'background-color' },
  color: { label: 'Text colour', testID: 'text-color' },
};

interface Props<Name, Value> {
  draft: Draft<Value>;
  name: Name;
}

export function LengthSetting<
  Name extends keyof typeof LENGTHS,
  Value extends Record<Name, number>,
>({ draft, name }: Props<Name, Value>) {
  const set = (length: number) => (value: Value) => ({ ...value, [name]: length });
  return (
    <SliderField
      {...LENGTHS[name]}
      value={draft.getSettled()[name]}
      onSlide={(length) => draft.preview(set(length))}
      onChange={(length, run) => draft.change(set(length), run)}
    />
  );
}

/** Offers colours from the photos of `picture`. `also` is set along with the colour. */
export function ColorSetting<Name extends keyof typeof COLORS, Value extends Record<Name, string>>(
  props: Props<Name, Value> & { picture: Composition; also?: Partial<Value> },
) {
  const { draft, name, picture, also } = props;
  return (
    <ColorField
      {...COLORS[name]}
      photos={photosOf(picture).map(({ media }) => media)}
      value={draft.getSettled()[name]}
      onChange={(color, run) =>
        draft.change((value) => ({ ...value, ...also, [name]: color }), run)
      }
    />
  );
}
