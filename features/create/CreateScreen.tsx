import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/Header';
import { Screen, ScreenBody } from '@/components/Screen';
import { DraftList } from '@/features/editor/DraftList';
import { addPlannedPhotos } from '@/features/import/addPhotos';

import { CreateCard } from './CreateCard';
import { Collage, InstantPrint, PhotoStack, SinglePhoto, SlicedPanorama } from './illustrations';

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
            onPress={() => router.navigate('/slicer')}
          />
        </View>
        <View style={styles.row}>
          <CreateCard
            isMajor
            testID="create-grid-post"
            label="Grid post"
            detail="2 to 9 photos in one"
            Illustration={Collage}
            onPress={() => router.navigate('/grid-post')}
          />
          <CreateCard
            testID="create-frame"
            label="Frame"
            detail="And text"
            Illustration={InstantPrint}
            onPress={() => router.navigate('/frame')}
          />
        </View>
        <View style={styles.row}>
          <CreateCard
            testID="create-single"
            label="Single"
            detail="As shot"
            Illustration={SinglePhoto}
            onPress={addSingles}
          />
          <CreateCard
            isMajor
            testID="create-carousel"
            label="Multi-photo"
            detail="A carousel of up to 20"
            Illustration={PhotoStack}
            onPress={() => router.navigate('/carousel')}
          />
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: 12, paddingTop: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', flexGrow: 1, gap: 12 },
  lead: { minHeight: 206 },
});
