import { memo } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { usePlannedDate } from '@/features/schedule/PlannedDate';
import type { Post } from '@/lib/plan/records';

import { useLift } from '../drag/lift';
import { movePosts, MOVES } from '../gridActions';
import { describeTile } from './describeTile';
import { TILE_GAP } from './slots';
import { TileFace, type TileLook } from './TileFace';

interface Props {
  post: Post;
  position: number;
  look: TileLook;
  isNext: boolean;
  isPinned: boolean;
  /** Undefined unless tiles are being selected. */
  isSelected: boolean | undefined;
  canMove: boolean;
  onPress: (id: string) => void;
}

const ACTIONS = Object.values(MOVES).map(({ spoken }) => ({ name: spoken, label: spoken }));

export const Tile = memo(function Tile(props: Props) {
  const { post, position, look, isNext, isPinned, isSelected, canMove, onPress } = props;
  const styles = useStyles();
  const date = usePlannedDate(post);

  function act({ nativeEvent }: AccessibilityActionEvent) {
    const move = Object.values(MOVES).find(({ spoken }) => spoken === nativeEvent.actionName);
    if (move) movePosts([post.id], move.steps);
  }

  return (
    <Tappable
      testID={`tile-${post.id}`}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      holdable={isSelected !== undefined}
      aria-label={describeTile(post, position, isNext, isPinned, date)}
      accessibilityActions={canMove ? ACTIONS : undefined}
      onAccessibilityAction={act}
      // A scroll that starts on a tile shouldn't dim it.
      unstable_pressDelay={80}
      style={styles.tile}
      // A mouse's drop is also a click.
      onPress={() => useLift.getState() ?? onPress(post.id)}
    >
      <TileFace
        post={post}
        look={look}
        isNext={isNext}
        isPinned={isPinned}
        date={isSelected === undefined ? date : undefined}
      />
      {isSelected && <View style={styles.outline} />}
      {isSelected !== undefined && (
        <View style={[styles.tick, isSelected && styles.ticked]}>
          {isSelected && <Icon name="checkmark" size={16} color="onAccent" />}
        </View>
      )}
    </Tappable>
  );
});

const useStyles = themed((colors) =>
  StyleSheet.create({
    tile: { flex: 1, marginRight: TILE_GAP, marginBottom: TILE_GAP, outlineOffset: -3 },
    outline: { position: 'absolute', inset: 0, borderWidth: 3, borderColor: colors.accent },
    tick: {
      position: 'absolute',
      right: 8,
      bottom: 8,
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 12,
      borderWidth: 1.5,
      borderColor: colors.onCharcoal,
      backgroundColor: colors.scrim,
    },
    ticked: { backgroundColor: colors.accent },
  }),
);
