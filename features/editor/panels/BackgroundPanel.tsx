import { Chip, ChipChoice } from '@/components/Chip';
import { ControlRow } from '@/components/Controls';
import { SliderField } from '@/components/SliderField';
import { SwitchRow } from '@/components/SwitchRow';
import type { Background } from '@/lib/canvas/composition';
import { withCrop } from '@/lib/canvas/crop';
import { replacedBy } from '@/lib/canvas/edits';

import { BackgroundColor, ColorSetting } from '../controls/ColorSetting';
import { control, percent, editableIn } from '../editable';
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
  const { editor, picture, composition } = useEditing();
  const background = editableIn(picture, composition.background, (edit) => (all) => ({
    ...all,
    background: edit(all.background),
  }));
  const { photo, isBlurred, gradient = FIRST_GRADIENT } = background.value;
  const kind = kindOf(background.value);
  const inGradient = <Key extends keyof typeof gradient>(key: Key) =>
    control(background, gradient[key], (value) => (own) => ({
      ...own,
      gradient: { ...gradient, [key]: value },
    }));

  async function choosePhoto() {
    const [files] = await editor.pick(1, true);
    if (files) background.change((own) => ({ ...own, photo: replacedBy(own.photo, files) }));
  }

  const choose = (chosen: typeof kind) =>
    chosen === 'photo'
      ? choosePhoto()
      : background.change(({ color }) => ({ color, ...(chosen === 'gradient' && { gradient }) }));

  return (
    <>
      <ChipChoice label="Background" options={KINDS} value={kind} onChange={choose} />
      {kind !== 'photo' && <BackgroundColor picture={picture} />}
      {kind === 'gradient' && (
        <>
          <ColorSetting label="Blends into" testID="gradient-color" {...inGradient('to')} />
          <ChipChoice label="Direction" options={DIRECTIONS} {...inGradient('direction')} />
        </>
      )}
      {kind === 'photo' && (
        <>
          <SwitchRow
            label="Blurred"
            value={!!isBlurred}
            onChange={(isOn) =>
              background.change((own) => ({ ...own, isBlurred: isOn || undefined }))
            }
          />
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
