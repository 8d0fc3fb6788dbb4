import type { ReactNode } from 'react';

import { ChipChoice } from '@/components/Chip';
import { SliderField } from '@/components/SliderField';
import { notify } from '@/components/Toast';
import { Typography } from '@/components/Typography';
import { SLICE_COUNT } from '@/constants/limits';
import { ControlRow } from '@/features/editor/Controls';
import { bind, type Draft, slides, useSettled } from '@/features/editor/draft';
import { FITS, RATIOS } from '@/features/editor/options';
import { editPhotoAt, refitted } from '@/features/editor/photoEdits';
import { ColorSetting } from '@/features/editor/Settings';
import { mostSlices } from '@/lib/canvas/slicing';
import type { SliceComposition } from '@/lib/canvas/composition';

const WHOLE_PHOTO_PLACES = [
  { value: 'none', label: 'Off' },
  { value: 'first', label: 'First' },
  { value: 'last', label: 'Last' },
] as const;

interface Props {
  picture: Draft<SliceComposition>;
  /** A panorama inside a carousel has the carousel's ratio. */
  hasFixedRatio: boolean;
  /** The most slides that there may be, to which `picture` keeps. */
  room: number;
  /** Stands between the main controls and the extras. */
  children: ReactNode;
}

export function SlicerControls({ picture, hasFixedRatio, room, children }: Props) {
  const slice = useSettled(picture);

  function placeWholePhoto(wholePhotoSlide: SliceComposition['wholePhotoSlide']) {
    picture.change((current) => ({ ...current, wholePhotoSlide }));
    const fitted = picture.get();
    const limit = `There is room for ${room} slides`;
    if (fitted.wholePhotoSlide !== wholePhotoSlide) notify(`${limit}, and the slices need them.`);
    else if (fitted.sliceCount < slice.sliceCount) {
      notify(`${limit}, so there are now ${fitted.sliceCount} slices.`);
    }
  }

  return (
    <>
      <SliderField
        label="Slides"
        testID="slide-count"
        range={{ min: SLICE_COUNT.min, max: mostSlices(slice, room) }}
        {...slides(picture, 'sliceCount')}
      />
      <ControlRow>
        {!hasFixedRatio && (
          <ChipChoice label="Ratio" options={RATIOS} {...bind(picture, 'ratio')} />
        )}
        <ChipChoice
          label="Photo"
          options={FITS}
          value={slice.photo.fit}
          onChange={(fit) => picture.change(editPhotoAt(0, refitted(fit)))}
        />
      </ControlRow>
      {children}
      <ControlRow>
        <Typography variant="label" color="title">
          Whole-photo slide
        </Typography>
        <ChipChoice
          label="Whole-photo slide"
          options={WHOLE_PHOTO_PLACES}
          value={slice.wholePhotoSlide}
          onChange={placeWholePhoto}
        />
      </ControlRow>
      {(slice.photo.fit === 'fit' || slice.wholePhotoSlide !== 'none') && (
        <ColorSetting draft={picture} name="bgColor" picture={slice} />
      )}
    </>
  );
}
