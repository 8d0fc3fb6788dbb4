import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ControlRow } from '@/components/Controls';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { spansSlides } from '@/lib/canvas/placement';
import { withoutPart, withPartAt } from '@/lib/plan/draft';

import { addParts } from '../adding';
import { RatioChoice } from '../controls/RatioChoice';
import { useEditing } from '../editing';
import { type Way, WAYS } from '../ways';
import { SaveAsChoice } from './SaveAsChoice';
import { SlideBoard } from './SlideBoard';
import { SpanControls } from './SpanControls';

const ADDITIONS = ['grid-post', 'frame', 'slicer', 'text-post'] as const;

/** How many slides the post has, their shape and their order. */
export function SlidesPanel() {
  const { editor, post, part, composition, family, selection } = useEditing();
  const [isAdding, setIsAdding] = useState(false);
  const { parts } = post.value;
  const index = parts.indexOf(part);
  const isWide = spansSlides(composition);

  function move(key: string, to: number) {
    post.change((draft) => withPartAt(draft, key, to));
    editor.select({ key, layerId: undefined });
  }

  function remove() {
    post.change((draft) => withoutPart(draft, part.key));
    editor.select({ key: (parts[index + 1] ?? parts[index - 1])?.key, layerId: undefined });
  }

  const add = (way: Way) => () => {
    setIsAdding(false);
    return addParts(editor, way);
  };
  const blank = selection.isForAll && family === 'photo' ? composition : WAYS.carousel.blank;

  return (
    <>
      {isWide && <SpanControls />}
      {isWide && parts.length === 1 ? (
        <ControlRow>
          <Chip
            label="Add other slides"
            icon="add"
            testID="carousel-add"
            onPress={() => setIsAdding(true)}
          />
        </ControlRow>
      ) : (
        <>
          <SlideBoard
            parts={parts}
            selectedKey={part.key}
            onSelect={(key) => editor.select({ key, layerId: undefined })}
            onMove={move}
            onAdd={() => setIsAdding(true)}
          />
          <ControlRow>
            {!isWide && <RatioChoice />}
            {parts.length > 1 && (
              <View style={{ flexDirection: 'row' }}>
                <IconButton
                  repeatable
                  icon="arrow-back"
                  label="Move slide earlier"
                  disabled={index === 0}
                  onPress={() => move(part.key, index - 1)}
                />
                <IconButton
                  repeatable
                  icon="arrow-forward"
                  label="Move slide later"
                  disabled={index === parts.length - 1}
                  onPress={() => move(part.key, index + 1)}
                />
                <IconButton icon="trash-outline" label="Remove slide" onPress={remove} />
              </View>
            )}
          </ControlRow>
          <SaveAsChoice />
        </>
      )}
      <Sheet title="Add slides" isOpen={isAdding} onClose={() => setIsAdding(false)}>
        <View>
          <Row
            icon="images-outline"
            label="Photos"
            testID="add-slide-photos"
            onPress={add({ ...WAYS.carousel, blank })}
          />
          {ADDITIONS.map((name) => (
            <Row
              key={name}
              icon={WAYS[name].icon}
              label={WAYS[name].type}
              onPress={add(WAYS[name])}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
