import { useState } from 'react';
import { type DerivedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePalette } from '@/components/theme';
import { PictureCanvas } from '@/features/media/PictureCanvas';
import type { Size } from '@/lib/canvas/geometry';
import type { Motion } from '@/lib/render/frame';

import { useEditing } from '../editing';
import { knobPass } from './dividers';
import type { Draggable } from './dragging';
import { outlinePass } from './outline';
import { seamPass, partPasses } from './passes';
import { stagedPartsOf } from './stagedParts';
import type { Target } from './targets';
import { type Viewport, windowAt } from './viewport';

interface Props {
  room: Size;
  view: Viewport;
  motion: DerivedValue<Motion>;
  dragged?: Draggable;
  outlined?: Target;
}

export function StagePicture({ room, view, motion, dragged, outlined }: Props) {
  const { history } = useEditing().editor;
  const { surround, blue } = usePalette();
  const { width, scale, least, most } = view;
  // More is drawn than shows, and drawn afresh each time that the view has scrolled its own width.
  const [page, setPage] = useState(0);
  useAnimatedReaction(
    () => Math.round((motion.get().middle - least) / width),
    (now, before) => {
      if (now !== (before ?? page)) scheduleOnRN(setPage, now);
    },
    [least, width, page],
  );

  function compose() {
    const { value: draft } = history.shown.getState();
    const parts = stagedPartsOf(draft);
    // A slider that is being held may have moved what is outlined.
    const outline =
      outlined && draft === history.get() ? [outlinePass(outlined, blue, 1 / scale, dragged)] : [];
    return {
      passes: [
        ...partPasses(parts, dragged),
        seamPass(parts, 1 / scale),
        ...outline,
        knobPass(parts, blue, 1 / scale),
      ],
      ground: surround,
      window: windowAt(view, Math.min(most, least + page * width)),
      slack: most > least ? width : 0,
    };
  }

  return (
    <PictureCanvas
      width={room.width}
      height={room.height}
      {...{ compose, motion }}
      subscribe={history.shown.subscribe}
    />
  );
}
