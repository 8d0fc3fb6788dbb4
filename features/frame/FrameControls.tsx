import { StyleSheet, View } from 'react-native';

import { ChipChoice } from '@/components/Chip';
import { SliderField } from '@/components/SliderField';
import { SwitchRow } from '@/components/SwitchRow';
import { PADDING_PX, RADIUS_PX } from '@/constants/limits';
import { ColorField } from '@/features/editor/ColorField';
import { bind, type Draft, slides, useSettled } from '@/features/editor/draft';
import { FITS, RATIOS } from '@/features/editor/options';
import type { FrameComposition } from '@/lib/plan/composition';

import { withFit } from './frameEdits';
import { PresetChoice } from './PresetChoice';
import { withPreset } from './presets';

interface Props {
  picture: Draft<FrameComposition>;
  /** A carousel's slide has the carousel's ratio. */
  hasFixedRatio: boolean;
}

export function FrameControls({ picture, hasFixedRatio }: Props) {
  const frame = useSettled(picture);
  return (
    <>
      <PresetChoice
        frame={frame}
        onChange={(preset) => picture.change((current) => withPreset(current, preset))}
      />
      <View style={styles.row}>
        {!hasFixedRatio && (
          <ChipChoice label="Ratio" options={RATIOS} {...bind(picture, 'ratio')} />
        )}
        <ChipChoice
          label="Photo"
          options={FITS}
          value={frame.photo.fit}
          onChange={(fit) => picture.change((current) => withFit(current, fit))}
        />
      </View>
      <SliderField
        label="Padding"
        unit="px"
        range={PADDING_PX}
        testID="padding"
        {...slides(picture, 'paddingPx')}
      />
      <SliderField
        label="Extra below"
        unit="px"
        range={PADDING_PX}
        testID="foot"
        {...slides(picture, 'footPx')}
      />
      <SliderField
        label="Corners"
        unit="px"
        range={RADIUS_PX}
        testID="corner-radius"
        {...slides(picture, 'radiusPx')}
      />
      <ColorField
        label="Background colour"
        testID="background-color"
        photos={[frame.photo.media]}
        value={frame.bgColor}
        onChange={(bgColor, run) =>
          picture.change((current) => ({ ...current, bgColor, bgBlur: false }), run)
        }
      />
      <SwitchRow label="Blur the photo as background" {...bind(picture, 'bgBlur')} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
});
