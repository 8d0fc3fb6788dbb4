import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Typography } from '@/components/Typography';
import { addPlannedPhotos } from '@/features/import/addPhotos';
import { importScreenshots } from '@/features/screenshots/importScreenshots';

export function EmptyGrid() {
  return (
    <EmptyState
      icon="grid-outline"
      title="Start with your live grid"
      message="Screenshot your Instagram profile as you scroll down it, then pick the shots. Your posts arrive in order, with no sign-in."
    >
      <Button
        label="Pick screenshots"
        icon="scan-outline"
        testID="import-screenshots"
        onPress={importScreenshots}
      />
      <Button label="Plan new photos" icon="add" kind="secondary" onPress={addPlannedPhotos} />
    </EmptyState>
  );
}

/** Stands where the posted tiles will go, until there are some. */
export function NothingPosted() {
  return (
    <View style={styles.foot}>
      <Typography variant="note" color="secondary" centered>
        Your live posts go here, under your plan.
      </Typography>
      <Button compact kind="quiet" label="Add them from screenshots" onPress={importScreenshots} />
    </View>
  );
}

const styles = StyleSheet.create({ foot: { paddingHorizontal: 40, paddingVertical: 24 } });
