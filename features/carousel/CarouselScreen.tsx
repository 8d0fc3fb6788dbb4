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
import { useEditor } from '@/features/editor/useEditor';

import { addPhotos, SLIDE_LIMIT } from './carouselActions';
import { carouselKind, combiningKind, partsToCombine } from './carouselKind';
import { SlidesEditor } from './SlidesEditor';

export function CarouselScreen() {
  const combined = useLocalSearchParams<{ combine?: string }>().combine?.split(',');
  const [slideCount] = useState(
    () => partsToCombine(combined ?? []).flatMap((part) => part.slides).length,
  );
  if (slideCount <= MAX_SLIDES) return <CarouselEditorScreen combined={combined} />;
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
