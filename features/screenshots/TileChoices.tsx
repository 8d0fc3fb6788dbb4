import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ChipChoice } from '@/components/Chip';
import { Typography } from '@/components/Typography';
import type { Badge } from '@/constants/badges';
import { MAX_PINS } from '@/constants/instagram';

import { changeTile, fateOf, type ReviewedTile } from './review';
import { BADGE_NAMES, TilePicture } from './ReviewTile';

interface Props {
  tile: ReviewedTile;
  mayPin: boolean;
  onDone: () => void;
}

export function TileChoices({ tile, mayPin, onDone }: Props) {
  const { index, badge, match, isRemoved } = tile;
  const fate = fateOf(tile);
  // The slides of the person's own post say whether it is a carousel.
  const isOwn = fate !== 'added' && match && !match.parts[0].screenshot;
  const hasPin = mayPin || badge === 'pin';
  const offered = (['carousel', 'reel', 'pin'] satisfies Badge[]).filter((each) =>
    each === 'pin' ? hasPin : !isOwn || each === badge,
  );
  const options = [
    { value: undefined, label: 'None' },
    ...offered.map((value) => ({ value, label: BADGE_NAMES[value] })),
  ];

  function toggleRemoved() {
    changeTile(index, { isRemoved: !isRemoved });
    onDone();
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.picture}>
          <TilePicture tile={tile} />
        </View>
        <View style={styles.badges}>
          <Typography variant="label">Badge on your profile</Typography>
          <ChipChoice
            label="Badge"
            options={options}
            value={badge}
            onChange={(chosen) => changeTile(index, { badge: chosen })}
          />
          {!hasPin && (
            <Typography variant="note" color="secondary">
              A profile pins up to {MAX_PINS} posts.
            </Typography>
          )}
        </View>
      </View>
      {fate !== 'known' && (
        <Button
          label={isRemoved ? 'Put back' : 'Remove'}
          kind={isRemoved ? 'secondary' : 'danger'}
          onPress={toggleRemoved}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 16 },
  picture: { width: '30%' },
  badges: { flex: 1, gap: 8 },
});
