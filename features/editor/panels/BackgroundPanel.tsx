import { Chip, ChipChoice } from '@/components/Chip';
import { ControlRow } from '@/components/Controls';
import { SliderField } from '@/components/SliderField';
import type { Background } from '@/lib/canvas/composition';
import { withCrop } from '@/lib/canvas/crop';
import { replacedBy } from '@/lib/canvas/edits';

import { BackgroundColor, backgroundOf, BlurSwitch, ColorSetting } from '../controls/ColorSetting';
import { field, inside, percent } from '../editable';
import { useEditing } from '../editing';

const KINDS = [
  { value: 'color', label: 'Colour' },
  { value: 'gradient', label: 'Gradient' },
  { value: 'photo', label: 'Photo' },
] as const;

const DIRECTIONS = [
  { value: 'across', label: 'Across' },
  { value: 'down', label: 'Down' },
] as const;

const FIRST_GRADIENT = { to: '#c9785b', direction: 'across' } as const;

function kindOf({ photo, isBlurred, gradient }: Background) {
  if (photo || isBlurred) return 'photo';
  return gradient ? 'gradient' : 'color';
}

/** What lies behind every layer, across all of the slides. */
export function BackgroundPanel() {
  const { editor, picture } = useEditing();
  const background = backgroundOf(picture);
  const gradient = inside(background, 'gradient', FIRST_GRADIENT);
  const { photo } = background.value;
  const kind = kindOf(background.value);

  async function choosePhoto() {
    const [files] = await editor.pick(1, true);
    if (files) background.change((own) => ({ ...own, photo: replacedBy(own.photo, files) }));
  }

  const choose = (chosen: typeof kind) =>
    chosen === 'photo'
      ? choosePhoto()
      : background.change(({ color }) => ({
          color,
          ...(chosen === 'gradient' && { gradient: gradient.value }),
        }));

  return (
    <>
      <ChipChoice label="Background" options={KINDS} value={kind} onChange={choose} />
      {kind !== 'photo' && <BackgroundColor picture={picture} />}
      {kind === 'gradient' && (
        <>
          <ColorSetting label="Blends into" testID="gradient-color" {...field(gradient, 'to')} />
          <ChipChoice label="Direction" options={DIRECTIONS} {...field(gradient, 'direction')} />
        </>
      )}
      {kind === 'photo' && (
        <>
          <BlurSwitch label="Blurred" picture={picture} />
          {photo && (
            <SliderField
              label="Down"
              {...percent(background, photo.crop.y, (y) => (own) => ({
                ...own,
                photo: withCrop(photo, { y }),
              }))}
            />
          )}
          <ControlRow>
            <Chip label="Replace photo" icon="image-outline" onPress={choosePhoto} />
          </ControlRow>
        </>
      )}
    </>
  );
}
