import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { TileBadge } from '@/components/TileBadge';
import { Typography } from '@/components/Typography';
import { GRID_COLUMNS, TILE_ASPECT } from '@/constants/instagram';
import { MediaImage } from '@/features/media/MediaImage';
import { coverOf } from '@/lib/plan/queries';

import { fateOf, type ReviewedTile } from './review';

export const BADGE_NAMES = { pin: 'Pinned', carousel: 'Carousel', reel: 'Reel' };
const FATE_NAMES = { added: '', known: 'On your grid', marked: 'Was planned', removed: 'Removed' };

export function TilePicture({ tile }: { tile: ReviewedTile }) {
  const styles = useStyles();
  const media = tile.media ?? (tile.match && coverOf(tile.match));
  return (
    <View style={styles.picture}>
      {media && (
        <MediaImage media={media} size={tile.media ? 'full' : 'thumbnail'} style={styles.fill} />
      )}
      {tile.badge && <TileBadge badge={tile.badge} />}
    </View>
  );
}

export function ReviewTile({ tile, onPress }: { tile: ReviewedTile; onPress: () => void }) {
  const styles = useStyles();
  const fate = fateOf(tile);
  const name = [`Post ${tile.index + 1}`, tile.badge && BADGE_NAMES[tile.badge], FATE_NAMES[fate]];
  return (
    <Tappable
      testID="found-tile"
      aria-label={name.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={(fate === 'known' || fate === 'removed') && styles.leftOut}>
        <TilePicture tile={tile} />
      </View>
      {fate !== 'added' && (
        <View style={styles.fate}>
          <Typography variant="small" color="onCharcoal" maxFontSizeMultiplier={1.3}>
            {FATE_NAMES[fate]}
          </Typography>
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    tile: { width: `${100 / GRID_COLUMNS}%`, padding: 0.5 },
    picture: { aspectRatio: TILE_ASPECT, pointerEvents: 'none' },
    fill: { flex: 1 },
    leftOut: { opacity: 0.35 },
    fate: {
      position: 'absolute',
      left: 6,
      bottom: 6,
      maxWidth: '90%',
      paddingVertical: 2,
      paddingHorizontal: 8,
      borderRadius: 10,
      backgroundColor: colors.charcoal,
    },
  }),
);
