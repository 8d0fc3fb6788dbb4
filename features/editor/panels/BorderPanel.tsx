import { SliderField } from '@/components/SliderField';
import { BORDER_PX, RADIUS_PX } from '@/constants/limits';
import { guttersOf } from '@/lib/canvas/layouts/grid';

import { BackgroundColor, ColorSetting } from '../controls/ColorSetting';
import { field, inside, pixels } from '../editable';
import { useEditing } from '../editing';

export function BorderPanel() {
  const { picture, composition } = useEditing();
  const gutters = inside(picture, 'gutters', guttersOf(composition));
  const corners = pixels(gutters, 'radiusPx', RADIUS_PX);
  return (
    <>
      <SliderField
        label="Border"
        testID="border-width"
        {...pixels(gutters, 'borderPx', BORDER_PX)}
      />
      <SliderField label="Corners" testID="corner-radius" {...corners} />
      <ColorSetting
        label="Border colour"
        testID="border-color"
        {...field(gutters, 'borderColor')}
      />
      <BackgroundColor picture={picture} />
    </>
  );
}
