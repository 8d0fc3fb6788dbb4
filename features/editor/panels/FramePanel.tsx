import { ControlRow } from '@/components/Controls';
import { SliderField } from '@/components/SliderField';
import { SwitchRow } from '@/components/SwitchRow';
import { PADDING_PX, RADIUS_PX } from '@/constants/limits';
import { PLAIN_FRAME } from '@/lib/canvas/framePresets';

import { AllSlidesSwitch } from '../controls/AllSlidesSwitch';
import { BackgroundColor } from '../controls/ColorSetting';
import { FitChoice } from '../controls/FitChoice';
import { PresetChoice } from '../controls/PresetChoice';
import { RatioChoice } from '../controls/RatioChoice';
import { control, field, editableIn } from '../editable';
import { useEditing } from '../editing';
import { SaveAsChoice } from '../slides/SaveAsChoice';

export function FramePanel() {
  const { pictures, composition, family, cell } = useEditing();
  const own = composition.frame ?? {
    ...PLAIN_FRAME,
    paddingPx: 0,
    fit: composition.ratio === 'original' ? 'fit' : (cell?.photo?.crop.fit ?? 'fit'),
  };
  const frame = editableIn(pictures, own, (edit) => (each) => ({
    ...each,
    frame: edit(each.frame ?? own),
  }));
  const blur = control(pictures, !!composition.background.isBlurred, (isBlurred) => (each) => ({
    ...each,
    background: { ...each.background, isBlurred: isBlurred || undefined },
  }));
  return (
    <>
      <PresetChoice />
      <ControlRow>
        <RatioChoice />
        {family !== 'grid' && <FitChoice pictures={pictures} />}
      </ControlRow>
      <SaveAsChoice />
      <AllSlidesSwitch />
      <SliderField
        label="Padding"
        unit="px"
        range={PADDING_PX}
        testID="padding"
        {...field(frame, 'paddingPx')}
      />
      <SliderField
        label="Extra below"
        unit="px"
        range={PADDING_PX}
        testID="foot"
        {...field(frame, 'footPx')}
      />
      {family !== 'grid' && (
        <SliderField
          label="Corners"
          unit="px"
          range={RADIUS_PX}
          testID="corner-radius"
          {...field(frame, 'radiusPx')}
        />
      )}
      <BackgroundColor picture={pictures} />
      <SwitchRow label="Blur the photo as background" value={blur.value} onChange={blur.onChange} />
    </>
  );
}
