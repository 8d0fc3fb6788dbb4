import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Typography } from '@/components/Typography';
import { addPlannedPhotos, addPostedPhotos } from '@/features/import/addPhotos';

export function EmptyGrid() {
  return (
    <EmptyState
      icon="grid-outline"
      title="Plan your first posts"
      message="Add the photos you mean to post, then hold and drag them until the grid feels right."
    >
      <Button label="Choose photos" icon="add" onPress={addPlannedPhotos} />
      <Button
        label="Add posted photos"
        kind="quiet"
        testID="add-posted"
        onPress={addPostedPhotos}
      />
    </EmptyState>
  );
}

/** Stands where the posted tiles will go, until there are some. */
export function NothingPosted() {
  return (
    <View style={styles.foot}>
      <Typography variant="note" color="secondary" centered>
        Posted photos go here, under your plan.
      </Typography>
      <Button compact kind="quiet" label="Add what is already live" onPress={addPostedPhotos} />
    </View>
  );
}

const styles = StyleSheet.create({ foot: { paddingHorizontal: 40, paddingVertical: 24 } });
