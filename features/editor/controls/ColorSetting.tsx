import type { ComponentProps } from 'react';

import { SwitchRow } from '@/components/SwitchRow';
import { ColorField } from '@/features/media/ColorField';
import type { Composition } from '@/lib/canvas/composition';
import { photosOf } from '@/lib/canvas/layers';

import { control, type Editable, field, inside } from '../editable';
import { useEditing } from '../editing';

/** Offers colours from the picture's own photos. */
export function ColorSetting(props: Omit<ComponentProps<typeof ColorField>, 'photos'>) {
  return (
    <ColorField {...props} photos={photosOf(useEditing().composition).map(({ media }) => media)} />
  );
}

type PictureProps = { picture: Editable<Composition> };

export const backgroundOf = (picture: Editable<Composition>) =>
  inside(picture, 'background', picture.value.background);

/** Picking a colour ends a blur, which would hide it. */
export function BackgroundColor({ picture }: PictureProps) {
  const background = backgroundOf(picture);
  const color = control(background, background.value.color, (picked) => (own) => ({
    ...own,
    color: picked,
    isBlurred: own.photo && own.isBlurred,
  }));
  return <ColorSetting label="Background colour" testID="background-color" {...color} />;
}

export function BlurSwitch({ label, picture }: PictureProps & { label: string }) {
  const { value, onChange } = field(backgroundOf(picture), 'isBlurred');
  return (
    <SwitchRow label={label} value={!!value} onChange={(isOn) => onChange(isOn || undefined)} />
  );
}
