import { useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { RADIUS } from '@/constants/theme';

import { FOOT_HEIGHT } from '../bars/Bar';
import { useBoard } from '../drag/Board';
import { useHover, useLift } from '../drag/lift';

/** Only a corner of the foot, since a finger anywhere else down there scrolls the grid. */
const WIDTH = 140;

/** Stands in for the closed tray while a planned tile is held. */
export function SetAsideTarget() {
  const styles = useStyles();
  const { size, tray } = useBoard();
  useImperativeHandle(tray, () => ({ x: size.width - WIDTH, y: size.height - FOOT_HEIGHT }), [
    size,
  ]);
  const isShown = useLift((lift) => !!lift?.frame.tray && !lift.landing);
  const isOver = useHover((hover) => !!hover?.isOverTray);
  if (!isShown) return null;
  const ink = isOver ? 'onChosen' : 'secondary';
  return (
    <View aria-hidden style={styles.foot}>
      <View testID="aside-target" style={[styles.target, isOver && styles.over]}>
        <Icon name="file-tray-outline" size={20} color={ink} />
        <Typography variant="label" color={ink} allowFontScaling={false}>
          Set aside
        </Typography>
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    foot: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      height: FOOT_HEIGHT - 1,
      alignItems: 'flex-end',
      padding: 8,
      backgroundColor: colors.neutral,
      pointerEvents: 'none',
    },
    target: {
      flex: 1,
      width: WIDTH - 8,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      borderRadius: RADIUS,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.secondary,
    },
    over: { backgroundColor: colors.chosen, borderColor: colors.chosen },
  }),
);
