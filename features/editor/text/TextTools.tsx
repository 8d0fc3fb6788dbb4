import { IconButton } from '@/components/IconButton';
import type { Styled } from '@/lib/plan/look';

import { type Draft, useSettled } from '../draft';
import { withLayerAt, withoutLayer } from './textLayers';
import type { TextEditing } from './useTextEditing';

interface Props<Picture> {
  picture: Draft<Picture>;
  text: TextEditing;
}

/** What can be done to the selected text as a whole. */
export function TextTools<Picture extends Styled>({ picture, text }: Props<Picture>) {
  const { textLayers } = useSettled(picture);
  const layer = text.selected;
  if (!layer) return null;
  const index = textLayers.indexOf(layer);
  const moveTo = (place: number) => picture.change((current) => withLayerAt(current, layer, place));
  return (
    <>
      <IconButton
        icon="copy-outline"
        label="Duplicate text"
        onPress={() => text.duplicate(layer)}
      />
      <IconButton
        icon="arrow-down-outline"
        label="Send backward"
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon="arrow-up-outline"
        label="Bring forward"
        disabled={index === textLayers.length - 1}
        onPress={() => moveTo(index + 1)}
      />
      <IconButton
        icon="trash-outline"
        label="Delete text"
        onPress={() => picture.change((current) => withoutLayer(current, layer.id))}
      />
    </>
  );
}
