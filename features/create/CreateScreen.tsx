import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Header } from '@/components/Header';
import { Screen, ScreenBody } from '@/components/Screen';
import { DraftList } from '@/features/editor/drafts/DraftList';
import { openInEditor, WAYS } from '@/features/editor/ways';
import { addPlannedPhotos } from '@/features/import/addPhotos';

import { CreateCard } from './CreateCard';
import { Collage, InstantPrint, PhotoStack, Scattered, SlicedPanorama } from './illustrations';

const OTHER_WAYS = ['banner', 'reel-cover', 'text-post'] as const;

function addSingles() {
  router.navigate('/');
  return addPlannedPhotos();
}

export function CreateScreen() {
  return (
    <Screen isTab>
      <Header title="Create" onBack={null} />
      <ScreenBody contentContainerStyle={styles.body}>
        <DraftList />
        <View style={[styles.row, styles.lead]}>
          <CreateCard
            testID="create-slicer"
            label="Carousel slicer"
            detail="One wide photo, swiped without a seam"
            Illustration={SlicedPanorama}
            onPress={() => openInEditor('slicer')}
          />
        </View>
        <View style={styles.row}>
          <CreateCard
            isMajor
            testID="create-grid-post"
            label="Grid post"
            detail="2 to 9 photos in one"
            Illustration={Collage}
            onPress={() => openInEditor('grid-post')}
          />
          <CreateCard
            testID="create-frame"
            label="Frame"
            detail="And text"
            Illustration={InstantPrint}
            onPress={() => openInEditor('frame')}
          />
        </View>
        <View style={styles.row}>
          <CreateCard
            testID="create-carousel"
            label="Multi-photo"
            detail="Up to 20 slides"
            Illustration={PhotoStack}
            onPress={() => openInEditor('carousel')}
          />
          <CreateCard
            isMajor
            testID="create-seamless"
            label="Seamless"
            detail="Photos across the seams"
            Illustration={Scattered}
            onPress={() => openInEditor('seamless')}
          />
        </View>
        <View style={styles.others}>
          <Chip label="Single" testID="create-single" style={styles.other} onPress={addSingles} />
          {OTHER_WAYS.map((way) => (
            <Chip
              key={way}
              label={WAYS[way].title}
              testID={`create-${way}`}
              style={styles.other}
              onPress={() => openInEditor(way)}
            />
          ))}
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: 12, paddingTop: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', flexGrow: 1, gap: 12 },
  others: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  other: { flexGrow: 1, paddingHorizontal: 8 },
  lead: { minHeight: 206 },
});
