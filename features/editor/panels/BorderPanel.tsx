import { SliderField } from '@/components/SliderField';
import { BORDER_PX, RADIUS_PX } from '@/constants/limits';
import { guttersOf } from '@/lib/canvas/layouts/grid';

import { BackgroundColor, ColorSetting } from '../controls/ColorSetting';
import { field, editableIn } from '../editable';
import { useEditing } from '../editing';

export function BorderPanel() {
  const { picture, composition } = useEditing();
  const gutters = editableIn(picture, guttersOf(composition), (edit) => (all) => ({
    ...all,
    gutters: edit(guttersOf(all)),
  }));
  return (
    <>
      <SliderField
        label="Border"
        unit="px"
        range={BORDER_PX}
        testID="border-width"
        {...field(gutters, 'borderPx')}
      />
      <SliderField
        label="Corners"
        unit="px"
        range={RADIUS_PX}
        testID="corner-radius"
        {...field(gutters, 'radiusPx')}
      />
      <ColorSetting
        label="Border colour"
        testID="border-color"
        {...field(gutters, 'borderColor')}
      />
      <BackgroundColor picture={picture} />
    </>
  );
}
