import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/IconButton';
import { themed, usePalette } from '@/components/theme';
import { SLIDE_WIDTH } from '@/constants/instagram';
import { TOUCH_TARGET } from '@/constants/theme';
import { PictureCanvas } from '@/features/media/PictureCanvas';
import { centreOf, rectAround, rectOf } from '@/lib/canvas/geometry';

import { useEditing } from '../editing';
import { keptWithin } from './dragging';
import { seamPass, partPasses } from './passes';
import { stagedPartsOf, stageSizeOf } from './stagedParts';
import { selectPartAt } from './useStageEvents';
import type { Zoom } from './useZoom';

const HEIGHT = 38;

/** The whole post, small. Touching it scrolls the stage, whatever is selected there. */
export function Overview({ zoom }: { zoom: Zoom }) {
  const styles = useStyles();
  const ground = usePalette().surround;
  const editing = useEditing();
  const { editor, post, middle } = editing;
  const [width, setWidth] = useState(0);
  const stage = stageSizeOf(stagedPartsOf(post.value));
  const scaleFor = (size: typeof stage) => Math.min(width / size.width, HEIGHT / size.height);
  const scale = scaleFor(stage);
  const left = (width - stage.width * scale) / 2;
  const least = (zoom.slidesInView * SLIDE_WIDTH) / 2;
  const most = stage.width - least;

  function compose() {
    const parts = stagedPartsOf(editor.history.shown.getState().value);
    const shown = stageSizeOf(parts);
    const point = 1 / scaleFor(shown);
    const window = rectAround(centreOf(rectOf(shown)), {
      width: width * point,
      height: HEIGHT * point,
    });
    return { passes: [...partPasses(parts), seamPass(parts, point / 2)], ground, window };
  }

  const rest = (x: number) => selectPartAt(editing, x);
  const aimAt = (x: number) => {
    'worklet';
    return keptWithin((x - left) / scale, least, most);
  };
  const scrub = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ x }) => middle.set(aimAt(x)))
    .onUpdate(({ x }) => middle.set(aimAt(x)))
    .onFinalize(() => scheduleOnRN(rest, middle.get()));
  const place = useAnimatedStyle(
    () => ({
      transform: [{ translateX: left + (keptWithin(middle.get(), least, most) - least) * scale }],
    }),
    [left, least, most, scale],
  );

  return (
    <View style={styles.row}>
      <GestureDetector gesture={scrub}>
        <View
          aria-hidden
          testID="overview"
          collapsable={false}
          style={styles.strip}
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        >
          <View style={styles.floating}>
            {width > 0 && (
              <PictureCanvas
                {...{ width, compose }}
                height={HEIGHT}
                subscribe={editor.history.shown.subscribe}
              />
            )}
          </View>
          {!zoom.isWhole && (
            <Animated.View
              style={[
                styles.floating,
                styles.inView,
                { width: 2 * least * scale, height: stage.height * scale + 4 },
                place,
              ]}
            />
          )}
        </View>
      </GestureDetector>
      <IconButton
        repeatable
        icon={zoom.isWhole ? 'expand-outline' : 'contract-outline'}
        label={zoom.isWhole ? 'Show one slide' : 'Show more slides'}
        testID="stage-zoom"
        onPress={zoom.next}
      />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', paddingLeft: TOUCH_TARGET, backgroundColor: colors.surround },
    strip: { flex: 1, justifyContent: 'center' },
    floating: { position: 'absolute', left: 0 },
    inView: { borderWidth: 2, borderRadius: 3, borderColor: colors.accent },
  }),
);
