import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { goBack, Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { MAX_SLIDES } from '@/constants/instagram';
import { ChoosePhoto } from '@/features/editor/ChoosePhoto';
import { useSettled } from '@/features/editor/draft';
import { EditorScreen } from '@/features/editor/EditorScreen';
import { SLIDE_LIMIT } from '@/features/editor/pieces';
import { findDraft } from '@/features/editor/storedDrafts';
import { useEditor } from '@/features/editor/useEditor';
import { postsToCombine } from '@/lib/plan/carouselEdits';
import { slidesOf } from '@/lib/plan/queries';
import { currentPlan } from '@/lib/storage/planStore';

import { addPhotos } from './carouselActions';
import { carouselKind, combiningKind } from './carouselKind';
import { SlidesEditor } from './SlidesEditor';

/** A draft opens however its posts have grown since, so that it can still be finished. */
function slidesToCombine(combine: string) {
  const posts = postsToCombine(currentPlan(), combine.split(','));
  const profileId = posts[0]?.profileId ?? '';
  const hasDraft = findDraft({ route: '/carousel', params: { combine }, profileId }, '');
  return hasDraft ? 0 : posts.flatMap(slidesOf).length;
}

export function CarouselScreen() {
  const { combine } = useLocalSearchParams<{ combine?: string }>();
  const [slideCount] = useState(() => (combine ? slidesToCombine(combine) : 0));
  if (slideCount <= MAX_SLIDES) return <CarouselEditorScreen combined={combine?.split(',')} />;
  return (
    <Screen>
      <Header title="Carousel" />
      <EmptyState
        icon="albums-outline"
        title="Too many slides"
        message={`${SLIDE_LIMIT} These posts have ${slideCount}.`}
      >
        <Button label="Choose fewer" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

function CarouselEditorScreen({ combined }: { combined?: string[] }) {
  const editor = useEditor(combined ? combiningKind(combined) : carouselKind);
  const [first] = useSettled(editor.draft).items;
  if (first) return <SlidesEditor editor={editor} first={first} />;
  return (
    <EditorScreen
      editor={editor}
      title="Carousel"
      picture={<ChoosePhoto label="Choose photos" onPress={() => addPhotos(editor)} />}
      hint={`Up to ${MAX_SLIDES}, in the order you pick them.`}
    />
  );
}
