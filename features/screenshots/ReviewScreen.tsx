import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { ToastRoom } from '@/components/Toast';
import { countOf } from '@/components/wording';
import { GRID_COLUMNS } from '@/constants/instagram';
import { PAGE_PADDING } from '@/constants/theme';

import { confirmReview } from './confirmReview';
import { closeReview, countOfFate, hasRoomForPin, tilesOf, useReview } from './review';
import { ReviewSummary } from './ReviewSummary';
import { ReviewTile } from './ReviewTile';
import { TileChoices } from './TileChoices';

export function ReviewScreen() {
  const review = useReview();
  const [openIndex, setOpenIndex] = useState<number>();
  // Pictures that stay behind only take up room, and the next launch clears them.
  useEffect(() => () => void closeReview().catch(() => undefined), []);
  if (!review) return <Redirect href="/" />;

  const tiles = tilesOf(review);
  const open = tiles.find(({ index }) => index === openIndex);
  const added = countOfFate(review, 'added');
  const close = () => setOpenIndex(undefined);

  return (
    <Screen background="neutral">
      <Header title="Your live grid" />
      <FlatList
        data={tiles}
        numColumns={GRID_COLUMNS}
        keyExtractor={({ index }) => String(index)}
        ListHeaderComponent={<ReviewSummary review={review} />}
        renderItem={({ item }) => (
          <ReviewTile tile={item} onPress={() => setOpenIndex(item.index)} />
        )}
      />
      <ToastRoom />
      <View style={styles.foot}>
        <Button
          label={added > 0 ? `Add ${countOf(added, 'post')}` : 'Update the grid'}
          testID="screenshots-confirm"
          onPress={() => confirmReview(review)}
        />
      </View>
      <Sheet title={`Post ${(openIndex ?? 0) + 1}`} isOpen={!!open} onClose={close}>
        {open && <TileChoices tile={open} mayPin={hasRoomForPin(review)} onDone={close} />}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  foot: { paddingHorizontal: PAGE_PADDING, paddingVertical: 10 },
});
