import { colord } from 'colord';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { useVisit } from '@/components/useVisit';
import type { TextLayer } from '@/lib/canvas/composition';
import { centreOf, rectAround, turnedAbout } from '@/lib/canvas/geometry';
import { sizeOf } from '@/lib/canvas/placement';
import { ANCHORS, anchoredByAlignment, type Pose } from '@/lib/canvas/pose';
import { textMark } from '@/lib/canvas/sceneOf';
import { LINE_HEIGHT } from '@/lib/canvas/text';

import { useEditing } from '../editing';
import { useFace } from '../useFace';

/** The field is set at one size and scaled, since a phone's browser zooms in on small type. */
const FIELD_SIZE = 32;
/** In letters: room for the next one, which the painter has not measured yet, and for the placeholder. */
const SPARE = 2;
const LEAST = 7;
/** Android takes a colour with no opacity at all for no colour, and shows black. */
const UNSEEN = 'rgba(128, 128, 128, 0.01)';

interface Props {
  layer: TextLayer;
  pose: Pose;
  scale: number;
}

/** A field over the painted text, of which only the caret shows. */
export function TextEntry({ layer, pose: { box, angle = 0 }, scale }: Props) {
  const { composition, editableLayer } = useEditing();
  const { run, leave } = useVisit();
  const fontFamily = useFace(layer.font, layer.bold);
  const { sizePt, align, color } = layer;

  const { maxWidth } = textMark(layer, sizeOf(composition));
  const width = Math.min(maxWidth, Math.max(box.width + SPARE * sizePt, LEAST * sizePt));
  const height = Math.max(box.height, sizePt * LINE_HEIGHT);
  const middle = centreOf(box);
  const offset = { ...middle, x: middle.x + (0.5 - ANCHORS[align]) * (width - box.width) };
  const { x, y } = turnedAbout(middle, offset, angle);
  const shrink = FIELD_SIZE / sizePt;
  const field = rectAround(
    { x: x * scale, y: y * scale },
    { width: width * shrink, height: height * shrink },
  );

  return (
    <TextInput
      aria-label="Your text"
      testID="text-input"
      multiline
      scrollEnabled={false}
      allowFontScaling={false}
      autoFocus={layer.text === ''}
      placeholder="Type here"
      placeholderTextColor={colord(color).alpha(0.6).toRgbString()}
      cursorColor={color}
      value={layer.text}
      onChangeText={(text) =>
        editableLayer(layer).change((own) => ({ ...anchoredByAlignment(own, box), text }), run)
      }
      onBlur={leave}
      style={[
        styles.field,
        {
          left: field.x,
          top: field.y,
          width: field.width,
          height: field.height,
          fontFamily,
          textAlign: align,
        },
        { transform: [{ rotate: `${angle}deg` }, { scale: scale / shrink }] },
        Platform.select<object>({ web: { caretColor: color } }),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    position: 'absolute',
    padding: 0,
    paddingTop: 0,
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
