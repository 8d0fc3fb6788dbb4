import { ControlRow } from '@/components/Controls';
import { SliderField } from '@/components/SliderField';
import { PADDING_PX, RADIUS_PX } from '@/constants/limits';
import { PLAIN_FRAME } from '@/lib/canvas/framePresets';

import { AllSlidesSwitch } from '../controls/AllSlidesSwitch';
import { BackgroundColor, BlurSwitch } from '../controls/ColorSetting';
import { FitChoice } from '../controls/FitChoice';
import { PresetChoice } from '../controls/PresetChoice';
import { RatioChoice } from '../controls/RatioChoice';
import { inside, pixels } from '../editable';
import { useEditing } from '../editing';
import { SaveAsChoice } from '../slides/SaveAsChoice';

export function FramePanel() {
  const { pictures, composition, family, cell } = useEditing();
  const frame = inside(pictures, 'frame', {
    ...PLAIN_FRAME,
    paddingPx: 0,
    fit: composition.ratio === 'original' ? 'fit' : (cell?.photo?.crop.fit ?? 'fit'),
  });
  const corners = pixels(frame, 'radiusPx', RADIUS_PX);
  return (
    <>
      <PresetChoice />
      <ControlRow>
        <RatioChoice />
        {family !== 'grid' && <FitChoice pictures={pictures} />}
      </ControlRow>
      <SaveAsChoice />
      <AllSlidesSwitch />
      <SliderField label="Padding" testID="padding" {...pixels(frame, 'paddingPx', PADDING_PX)} />
      <SliderField label="Extra below" testID="foot" {...pixels(frame, 'footPx', PADDING_PX)} />
      {family !== 'grid' && <SliderField label="Corners" testID="corner-radius" {...corners} />}
      <BackgroundColor picture={pictures} />
      <BlurSwitch label="Blur the photo as background" picture={pictures} />
    </>
  );
}
