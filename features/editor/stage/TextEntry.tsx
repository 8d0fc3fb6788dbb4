import { colord } from 'colord';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { useVisit } from '@/components/useVisit';
import type { TextLayer } from '@/lib/canvas/composition';
import { inLayer } from '@/lib/canvas/layers';
import { sizeOf } from '@/lib/canvas/placement';
import { anchoredByAlignment, type Pose } from '@/lib/canvas/pose';
import { LINE_HEIGHT } from '@/lib/canvas/text';
import { inPart } from '@/lib/plan/draft';
import { bundledFaces } from '@/lib/render/faces';

import { useEditing } from '../editing';
import { useFace } from '../useFace';
import { FIELD_SIZE, fieldStyleOf, pushInto } from './textField';

/** Android takes a colour with no opacity at all for no colour, and shows black. */
const UNSEEN = 'rgba(128, 128, 128, 0.01)';

interface Props {
  layer: TextLayer;
  pose: Pose;
  scale: number;
}

/** A field over the painted text, of which only the caret shows. */
export function TextEntry({ layer, pose, scale }: Props) {
  const { editor, part, composition, editableLayer, blockOf } = useEditing();
  const { run, leave } = useVisit();
  const { faces = bundledFaces('', layer) } = blockOf(part.key, layer.id);
  const fontFamily = useFace(...faces);
  const canvas = sizeOf(composition);
  const { box } = pose;
  /** Typing pushes no text off the picture. One that was put over the edge stays there. */
  const wasInside = useRef(false);

  const isMidTyping = () => editor.history.steps.getState().run === run;

  function type(text: string) {
    if (!isMidTyping()) wasInside.current = Math.abs(pushInto(canvas, layer, box)) < 1;
    editableLayer(layer).change((own) => ({ ...anchoredByAlignment(own, box), text }), run);
  }

  const onMeasured = useEffectEvent(() => {
    const by = isMidTyping() && wasInside.current ? pushInto(canvas, layer, box) : 0;
    if (by)
      editor.history.amend(
        inPart(
          part.key,
          inLayer(layer, (own) => ({ ...own, x: own.x + by })),
        ),
      );
  });
  useEffect(() => onMeasured(), [box.width]);

  const setTyping = (isTyping: boolean) => editor.selection.setState({ isTyping });
  // A field that goes while it has the caret says nothing.
  useLayoutEffect(() => () => editor.selection.setState({ isTyping: false }), [editor]);

  return (
    <TextInput
      aria-label="Your text"
      testID="text-input"
      multiline
      scrollEnabled={false}
      allowFontScaling={false}
      spellCheck={false}
      autoFocus={layer.text === ''}
      placeholder="Type here"
      placeholderTextColor={colord(layer.color).alpha(0.6).toRgbString()}
      cursorColor={layer.color}
      value={layer.text}
      onChangeText={type}
      onFocus={() => setTyping(true)}
      onBlur={() => {
        leave();
        setTyping(false);
      }}
      style={[
        styles.field,
        { fontFamily },
        fieldStyleOf(layer, pose, canvas, scale),
        Platform.select<object>({ web: { caretColor: layer.color } }),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    position: 'absolute',
    padding: 0,
    fontSize: FIELD_SIZE,
    lineHeight: FIELD_SIZE * LINE_HEIGHT,
    color: UNSEEN,
    textAlignVertical: 'top',
    includeFontPadding: false,
    ...Platform.select<object>({
      web: { overflow: 'clip', outlineStyle: 'none', touchAction: 'none' },
    }),
  },
});
