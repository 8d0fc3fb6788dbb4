import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Composition } from '@/lib/plan/composition';

import type { Draft } from './draft';
import { PictureCanvas } from './PictureCanvas';
import { type Grips, surfaceGesture } from './surfaceGesture';
import { useWheel } from './useWheel';

interface Props<Picture> extends Grips {
  picture: Draft<Picture>;
  /** On screen, of the whole picture. */
  width: number;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** The picture as it will be saved. Its photos pan, pinch, and reset on a double tap. */
export function PhotoSurface<Picture extends Composition>(props: Props<Picture>) {
  const { picture, width, children, ...grips } = props;
  const { gesture, wheel } = surfaceGesture(picture, width, grips);
  const ref = useWheel(wheel);
  return (
    <View ref={ref} testID="picture" style={{ width }}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <PictureCanvas source={picture} width={width} />
          {children}
        </View>
      </GestureDetector>
    </View>
  );
}
