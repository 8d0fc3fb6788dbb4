import { ChipChoice } from '@/components/Chip';
import { SwitchRow } from '@/components/SwitchRow';
import { ControlRow } from '@/features/editor/Controls';
import { bind, type Draft, useSettled } from '@/features/editor/draft';
import { FITS, RATIOS } from '@/features/editor/options';
import { ColorSetting, LengthSetting } from '@/features/editor/Settings';
import type { FrameComposition } from '@/lib/canvas/composition';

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
      <ControlRow>
        {!hasFixedRatio && (
          <ChipChoice label="Ratio" options={RATIOS} {...bind(picture, 'ratio')} />
        )}
        <ChipChoice
          label="Photo"
          options={FITS}
          value={frame.photo.fit}
          onChange={(fit) => picture.change((current) => withFit(current, fit))}
        />
      </ControlRow>
      <LengthSetting draft={picture} name="paddingPx" />
      <LengthSetting draft={picture} name="footPx" />
      <LengthSetting draft={picture} name="radiusPx" />
      <ColorSetting draft={picture} name="bgColor" picture={frame} also={{ bgBlur: false }} />
      <SwitchRow label="Blur the photo as background" {...bind(picture, 'bgBlur')} />
    </>
  );
}
