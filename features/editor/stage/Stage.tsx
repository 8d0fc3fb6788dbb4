import { useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import { themed } from '@/components/theme';
import type { Size } from '@/lib/canvas/geometry';
import { slideSizeOf } from '@/lib/canvas/placement';

import { useEditing } from '../editing';
import { dividerHandles } from './dividers';
import { keptWithin, type SnapLines } from './dragging';
import { cornerHandles } from './outline';
import { SnapGuides } from './SnapGuides';
import { stagedPartsOf, stageSizeOf } from './stagedParts';
import { stageGesture, type StageValues } from './stageGesture';
import { StagePicture } from './StagePicture';
import { TargetButton } from './TargetButton';
import { guidesOf, targetsOf } from './targets';
import { TextEntry } from './TextEntry';
import { TileGuide } from './TileGuide';
import { useScrollToSelection } from './useScrollToSelection';
import { useStageEvents } from './useStageEvents';
import { useWheel } from './useWheel';
import { viewportOf } from './viewport';

/** The post's slides side by side, as large as the room allows. */
export function Stage({ slidesInView }: { slidesInView: number }) {
  const [room, setRoom] = useState<Size>();
  return (
    <View
      testID="stage"
      style={useStyles().stage}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && layout.height > 20 && setRoom(layout)
      }
    >
      {room && <MeasuredStage {...{ room, slidesInView }} />}
    </View>
  );
}

function MeasuredStage({ room, slidesInView }: { room: Size; slidesInView: number }) {
  const styles = useStyles();
  const editing = useEditing();
  const { middle, post, selection, family } = editing;
  const parts = stagedPartsOf(post.value);
  const stage = stageSizeOf(parts);
  const view = viewportOf(stage, room, slidesInView);
  const { scale, least, most, width, top } = view;
  const targets = parts.flatMap((part) => targetsOf(part, editing, scale, most > least));
  const selected = targets.find(({ isSelected }) => isSelected);

  const values: StageValues = {
    middle,
    touch: useSharedValue<StageValues['touch']['value']>(null),
    shift: useSharedValue<StageValues['shift']['value']>(null),
    lines: useSharedValue<SnapLines>({}),
  };
  const { shift } = values;
  const motion = useDerivedValue(
    () => ({ middle: keptWithin(middle.get(), least, most), shift: shift.get() }),
    [least, most],
  );
  const scrolled = useAnimatedStyle(
    () => ({ transform: [{ translateX: (width / 2 - motion.get().middle) * scale }] }),
    [width, scale],
  );
  const { dragged, events, tap, tapBeside, wheel } = useStageEvents(editing, targets, view);
  const isLone = targets.length === 1 && most === least && selected?.cellIndex === 0;
  // An empty text has no size.
  const outlined = selected && !isLone && selected.pose.box.width > 0 ? selected : undefined;
  const handles = [
    ...targets.map(({ area, comesFirst, drag, hold }) => ({ area, comesFirst, drag, hold })),
    ...parts.flatMap((part) => dividerHandles(part, scale)),
    ...(outlined ? cornerHandles(outlined, 1 / scale) : []),
  ];
  const touchables = { handles, guides: guidesOf(parts, targets), isTyping: selection.isTyping };
  const ref = useWheel(wheel);
  useScrollToSelection(
    editing,
    view,
    selected?.cellIndex === undefined ? selected?.pose : undefined,
  );

  const [cover] = parts;
  return (
    <View ref={ref} style={styles.room}>
      <GestureDetector gesture={stageGesture(touchables, view, values, events)}>
        <View collapsable={false} testID={dragged && 'stage-held'} style={styles.room}>
          <StagePicture {...{ room, view, motion, dragged, outlined }} />
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID="stage-ground"
            style={StyleSheet.absoluteFill}
            onPress={tapBeside}
          />
          <Animated.View
            testID="picture"
            style={[
              styles.parts,
              { top: -top * scale, width: stage.width * scale, height: stage.height * scale },
              scrolled,
            ]}
          >
            {cover && family !== 'banner' && (
              <TileGuide size={slideSizeOf(cover.composition)} scale={scale} />
            )}
            {targets.map((target) => (
              <TargetButton
                key={`${target.part.key}/${target.layer.id}`}
                {...{ target, scale }}
                onPress={() => tap(target)}
              />
            ))}
            {selected?.layer.kind === 'text' && selection.tool === 'text' && (
              <TextEntry
                key={`${selected.part.key}/${selected.layer.id}`}
                layer={selected.layer}
                pose={selected.pose}
                scale={scale}
              />
            )}
            <SnapGuides lines={values.lines} scale={scale} />
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    stage: { flex: 1, backgroundColor: colors.surround },
    // Out of the flow, or the stage could never measure smaller than its picture. A browser would
    // scroll what is merely hidden, to show a focused control.
    room: {
      position: 'absolute',
      inset: 0,
      overflow: 'hidden',
      ...Platform.select<object>({ web: { overflow: 'clip' } }),
    },
    parts: { position: 'absolute', left: 0, pointerEvents: 'box-none' },
  }),
);
