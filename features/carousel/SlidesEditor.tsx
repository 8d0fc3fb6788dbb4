import { useCallback, useMemo, useState } from 'react';

import { ChipChoice } from '@/components/Chip';
import { CropStage, softnessNotice } from '@/features/crop/CropStage';
import { bind, useSettled } from '@/features/editor/draft';
import { EditorScreen } from '@/features/editor/EditorScreen';
import { RATIOS } from '@/features/editor/options';
import { editPhotoAt } from '@/features/editor/photoEdits';
import { PhotoTools } from '@/features/editor/PhotoTools';
import { SLIDE_LIMIT } from '@/features/editor/pieces';
import { ColorSetting } from '@/features/editor/Settings';

import { AddSlideSheet } from './AddSlideSheet';
import {
  type CarouselEditor,
  pictureOf,
  refuseAnotherSlide,
  roomIn,
  saveCarousel,
} from './carouselActions';
import { type Item, moveItem, removeItem, slideCountOf, slideNumbersOf } from './carouselDraft';
import { SlideActions } from './SlideActions';
import { SlideBoard } from './SlideBoard';

/** The carousel editor once it has a slide. The selected one is cropped in place. */
export function SlidesEditor({ editor, first }: { editor: CarouselEditor; first: Item }) {
  const { draft } = editor;
  const carousel = useSettled(draft);
  const { items, ratio } = carousel;
  const [chosenKey, setChosenKey] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  const item = items.find(({ key }) => key === chosenKey) ?? first;
  const index = items.indexOf(item);

  const { key, part } = item;
  const picture = useMemo(() => pictureOf(editor, { key, part }), [editor, key, part]);
  const composition = useSettled(picture);
  const photo = composition.layout === 'photo' ? composition.photo : undefined;
  const room = roomIn(carousel);

  const move = useCallback(
    (moved: string, to: number) => {
      setChosenKey(moved);
      draft.change((all) => moveItem(all, moved, to));
    },
    [draft],
  );

  function remove() {
    setChosenKey((items[index + 1] ?? items[index - 1])?.key);
    draft.change((all) => removeItem(all, key));
  }

  return (
    <EditorScreen
      editor={{ ...editor, save: () => saveCarousel(editor, setChosenKey) }}
      title="Carousel"
      picture={<CropStage picture={picture} isCover={index === 0} />}
      notice={room < 0 ? `${SLIDE_LIMIT} Remove ${-room} to save.` : softnessNotice(composition)}
      hint={`${part.slides.length > 1 ? 'Slides' : 'Slide'} ${slideNumbersOf(items, index)} of ${slideCountOf(items)}. Hold one below to move it.`}
      tools={
        photo && (
          <PhotoTools
            canFit
            photo={photo}
            onChange={(edit) => picture.change(editPhotoAt(0, edit))}
          />
        )
      }
    >
      <SlideBoard
        items={items}
        ratio={ratio}
        selectedKey={key}
        onSelect={setChosenKey}
        onMove={move}
        onAdd={() => (room > 0 ? setIsAdding(true) : refuseAnotherSlide())}
      />
      <SlideActions
        editor={editor}
        item={item}
        isFirst={index === 0}
        isLast={index === items.length - 1}
        onMove={(step) => move(key, index + step)}
        onRemove={remove}
      />
      <ChipChoice label="Ratio of every slide" options={RATIOS} {...bind(draft, 'ratio')} />
      {photo?.fit === 'fit' && (
        <ColorSetting key={key} draft={picture} name="bgColor" picture={composition} />
      )}
      <AddSlideSheet
        editor={editor}
        onAdded={setChosenKey}
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
      />
    </EditorScreen>
  );
}
