import { useState } from 'react';

import { Chip, ChipChoice } from '@/components/Chip';
import { ControlRow } from '@/components/Controls';
import { SideScroller } from '@/components/SideScroller';
import { SliderField } from '@/components/SliderField';
import { notify } from '@/components/Toast';
import { Typography } from '@/components/Typography';
import { MAX_SLIDES, SLIDE_WIDTH } from '@/constants/instagram';
import { SLICE_COUNT } from '@/constants/limits';
import type { Media } from '@/lib/canvas/composition';
import { extentOf } from '@/lib/canvas/placement';
import { withSlideInserted, withSlideRemoved } from '@/lib/canvas/regroup';
import { nudgeRange, seamSample, withQuietSeams } from '@/lib/canvas/seams';
import { slicedPhotoOf } from '@/lib/canvas/sharpness';
import { wholePhotoSlideOf, withWholePhotoSlide } from '@/lib/plan/draft';
import { slidesOf } from '@/lib/plan/queries';
import { renderScene } from '@/lib/render/render';

import { FitChoice } from '../controls/FitChoice';
import { RatioChoice } from '../controls/RatioChoice';
import { field } from '../editable';
import { type Editing, useEditing } from '../editing';
import { SwipePreview } from './SwipePreview';
import { drawParts } from '../saving/drawParts';

const WHOLE_PHOTO_PLACES = [
  { value: 'none', label: 'Off' },
  { value: 'first', label: 'First' },
  { value: 'last', label: 'Last' },
] as const;

async function nudgeSeams({ composition, picture }: Editing) {
  const sliced = slicedPhotoOf(composition);
  const { min, max } = sliced ? nudgeRange(sliced) : { min: 0, max: 0 };
  if (!sliced || min === max)
    return notify('The photo has no room to move sideways. Zoom in a little.');
  const nudged = withQuietSeams(composition, sliced, await renderScene(seamSample(sliced), 'rgba'));
  // The answer is for the crop that was looked at.
  picture.change((now) => (now === composition ? nudged : now));
  notify(
    nudged === composition ? 'The seams are already well placed.' : 'Seams moved to quieter spots.',
  );
}

/** For a picture that runs across several slides. */
export function SpanControls() {
  const editing = useEditing();
  const { editor, post, picture, composition, family } = editing;
  const [previewed, setPreviewed] = useState<Media[]>();
  const { columns } = extentOf(composition);
  const isSliced = family === 'slice';
  const slideInView = () => Math.round(editing.areaInView().x / SLIDE_WIDTH);

  async function preview() {
    const parts = await drawParts(editor, post.value.parts, 'Cutting slides');
    setPreviewed(parts && slidesOf({ parts }));
  }

  return (
    <>
      <SliderField
        label="Slides"
        testID="slide-count"
        range={isSliced ? SLICE_COUNT : { min: 1, max: MAX_SLIDES }}
        {...field(picture, 'columns')}
        value={columns}
      />
      <ControlRow>
        <RatioChoice />
        {isSliced && <FitChoice />}
      </ControlRow>
      <SideScroller label="Seams">
        <Chip label="Swipe preview" icon="play-outline" onPress={preview} />
        {isSliced ? (
          <Chip label="Nudge seams" icon="sparkles-outline" onPress={() => nudgeSeams(editing)} />
        ) : (
          <>
            <Chip
              label="Insert slide"
              icon="add"
              disabled={columns === MAX_SLIDES}
              onPress={() => picture.change((all) => withSlideInserted(all, slideInView() + 1))}
            />
            <Chip
              label="Remove this slide"
              icon="remove"
              disabled={columns === 1}
              onPress={() => picture.change((all) => withSlideRemoved(all, slideInView()))}
            />
          </>
        )}
      </SideScroller>
      {isSliced && <WholePhotoChoice />}
      {previewed && <SwipePreview slides={previewed} onClose={() => setPreviewed(undefined)} />}
    </>
  );
}

function WholePhotoChoice() {
  const { editor, post, part } = useEditing();
  const { parts } = post.value;
  const whole = wholePhotoSlideOf(post.value, part);
  const side = whole && parts.indexOf(whole) < parts.indexOf(part) ? 'first' : 'last';
  return (
    <ControlRow>
      <Typography variant="label" color="title">
        Whole-photo slide
      </Typography>
      <ChipChoice<(typeof WHOLE_PHOTO_PLACES)[number]['value']>
        label="Whole-photo slide"
        options={WHOLE_PHOTO_PLACES}
        value={whole ? side : 'none'}
        onChange={(place) => {
          post.change((draft) => withWholePhotoSlide(draft, part, place));
          editor.select({ key: part.key });
        }}
      />
    </ControlRow>
  );
}
