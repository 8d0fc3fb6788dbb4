import type { ComponentProps } from 'react';

import { ColorField } from '@/features/media/ColorField';
import type { Composition } from '@/lib/canvas/composition';
import { photosOf } from '@/lib/canvas/layers';

import { control, type Editable } from '../editable';
import { useEditing } from '../editing';

/** Offers colours from the picture's own photos. */
export function ColorSetting(props: Omit<ComponentProps<typeof ColorField>, 'photos'>) {
  return (
    <ColorField {...props} photos={photosOf(useEditing().composition).map(({ media }) => media)} />
  );
}

/** Picking a colour ends a blur, which would hide it. */
export function BackgroundColor({ picture }: { picture: Editable<Composition> }) {
  const color = control(picture, picture.value.background.color, (picked) => (all) => ({
    ...all,
    background: {
      ...all.background,
      color: picked,
      isBlurred: all.background.photo && all.background.isBlurred,
    },
  }));
  return <ColorSetting label="Background colour" testID="background-color" {...color} />;
}
