import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipChoice } from '@/components/Chip';
import { SliderField } from '@/components/SliderField';
import { showToast } from '@/components/Toast';
import { Typography } from '@/components/Typography';
import { MAX_SLIDES } from '@/constants/instagram';
import { SLICE_COUNT } from '@/constants/limits';
import { ColorField } from '@/features/editor/ColorField';
import { bind, type Draft, slides, useSettled } from '@/features/editor/draft';
import { FITS, RATIOS } from '@/features/editor/options';
import { editPhotoAt, refitted } from '@/features/editor/photoEdits';
import { mostSlices, withWholePhoto } from '@/lib/picture/slicing';
import type { SliceComposition } from '@/lib/plan/composition';

const WHOLE_PHOTO_PLACES = [
  { value: 'none', label: 'Off' },
  { value: 'first', label: 'First' },
  { value: 'last', label: 'Last' },
] as const;

interface Props {
  picture: Draft<SliceComposition>;
  /** A panorama inside a carousel has the carousel's ratio. */
  hasFixedRatio: boolean;
  /** Stands between the main controls and the extras. */
  children: ReactNode;
}

export function SlicerControls({ picture, hasFixedRatio, children }: Props) {
  const slice = useSettled(picture);

  function placeWholePhoto(place: SliceComposition['wholePhotoSlide']) {
    picture.change((current) => withWholePhoto(current, place));
    const { sliceCount } = picture.get();
    if (sliceCount < slice.sliceCount) {
      showToast(`A carousel holds ${MAX_SLIDES} slides, so there are now ${sliceCount} slices.`);
    }
  }

  return (
    <>
      <SliderField
        label="Slides"
        testID="slide-count"
        range={{ min: SLICE_COUNT.min, max: mostSlices(slice) }}
        {...slides(picture, 'sliceCount')}
      />
      <View style={styles.row}>
        {!hasFixedRatio && (
          <ChipChoice label="Ratio" options={RATIOS} {...bind(picture, 'ratio')} />
        )}
        <ChipChoice
          label="Photo"
          options={FITS}
          value={slice.photo.fit}
          onChange={(fit) => picture.change(editPhotoAt(0, refitted(fit)))}
        />
      </View>
      {children}
      <View style={styles.row}>
        <Typography variant="label" color="title">
          Whole-photo slide
        </Typography>
        <ChipChoice
          label="Whole-photo slide"
          options={WHOLE_PHOTO_PLACES}
          value={slice.wholePhotoSlide}
          onChange={placeWholePhoto}
        />
      </View>
      {(slice.photo.fit === 'fit' || slice.wholePhotoSlide !== 'none') && (
        <ColorField
          label="Background colour"
          testID="background-color"
          photos={[slice.photo.media]}
          {...bind(picture, 'bgColor')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
