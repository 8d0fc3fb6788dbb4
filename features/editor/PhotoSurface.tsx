import type { Composition } from '@/lib/canvas/composition';

import { PictureCanvas } from './PictureCanvas';
import { TouchArea, type TouchAreaProps } from './TouchArea';

/** The picture as it will be saved, to pan and pinch. Its children are drawn over it. */
export function PhotoSurface<Picture extends Composition>(props: TouchAreaProps<Picture>) {
  return (
    <TouchArea {...props}>
      <PictureCanvas source={props.picture} width={props.width} />
      {props.children}
    </TouchArea>
  );
}
