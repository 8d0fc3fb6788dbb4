import { Chip } from '@/components/Chip';
import { ControlRow } from '@/components/Controls';
import { SideScroller } from '@/components/SideScroller';
import { SliderField } from '@/components/SliderField';
import { Typography } from '@/components/Typography';
import { MAX_ZOOM, mirrored, recentred, withCrop } from '@/lib/canvas/crop';
import { inCell, inOwnPhoto, turnedInCell } from '@/lib/canvas/edits';
import { slideSizeOf } from '@/lib/canvas/placement';

import { fillCells } from '../adding';
import { BackgroundColor } from '../controls/ColorSetting';
import { FitChoice } from '../controls/FitChoice';
import { RatioChoice } from '../controls/RatioChoice';
import { editableIn, percent } from '../editable';
import { useEditing } from '../editing';

export function PhotoPanel() {
  const { editor, part, picture, composition, family, cells, cell, editableLayer } = useEditing();
  if (!cell)
    return <Typography color="secondary">Tap a photo to crop, turn or replace it.</Typography>;
  const replace = (
    <Chip
      label={cell.photo ? 'Replace' : 'Choose a photo'}
      aria-label={cell.photo && 'Replace photo'}
      icon="image-outline"
      testID="choose-photo"
      onPress={() => fillCells(editor, part, [cell])}
    />
  );
  if (!cell.photo) return replace;
  const photo = editableIn(picture, cell.photo, (edit) => inCell(cell, edit));
  const { crop } = cell.photo;
  const setCrop = (key: 'x' | 'y' | 'zoom') =>
    percent(photo, crop[key], (value) => (own) => withCrop(own, { [key]: value }));
  const { width, height } = slideSizeOf(composition);
  return (
    <>
      <SideScroller label="Photo">
        {replace}
        <Chip
          repeatable
          label="Rotate"
          icon="refresh-outline"
          onPress={() => picture.change(turnedInCell(cell))}
        />
        <Chip
          label="Flip"
          icon="swap-horizontal-outline"
          onPress={() => picture.change(inOwnPhoto(cell, mirrored))}
        />
        {cells.length > 1 && (
          <Chip
            label="Swap"
            icon="repeat-outline"
            onPress={() => editor.select({ isSwapping: true })}
          />
        )}
        <Chip
          label="Reset"
          aria-label="Reset crop"
          icon="scan-outline"
          onPress={() => picture.change(inOwnPhoto(cell, recentred))}
        />
        {family === 'grid' && (
          <Chip
            label="Clear"
            aria-label="Clear cell"
            icon="trash-outline"
            onPress={() =>
              editableLayer(cell.layer).change((own) => ({ ...own, photo: undefined }))
            }
          />
        )}
      </SideScroller>
      <ControlRow>
        {family === 'photo' && <RatioChoice />}
        <FitChoice />
      </ControlRow>
      <SliderField
        label="Zoom"
        testID="crop-zoom"
        {...setCrop('zoom')}
        range={{ min: 100, max: 100 * MAX_ZOOM }}
      />
      <SliderField label="Across" {...setCrop('x')} />
      <SliderField label="Down" {...setCrop('y')} />
      {crop.fit === 'fit' && family !== 'free' && <BackgroundColor picture={picture} />}
      <Typography variant="note" color="secondary">
        Saves at {width} × {height} px. The whole photo is kept, so you can crop it again.
      </Typography>
    </>
  );
}
