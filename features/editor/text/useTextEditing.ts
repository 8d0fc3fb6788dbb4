import { clamp } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { TEXT_PT } from '@/constants/limits';
import { TOUCH_TARGET } from '@/constants/theme';
import { newId } from '@/lib/device/crypto';
import { feelSnap } from '@/lib/device/haptics';
import { type Point, type Rect, type Size, sizeOf, slideSize } from '@/lib/canvas/geometry';
import { measureText } from '@/lib/render/render';
import { TEXT_MARGIN } from '@/lib/canvas/sceneOf';
import { type TextLayer, type TextStyle, textStyleSchema } from '@/lib/canvas/composition';
import { type Look, type Styled, withLook } from '@/lib/plan/look';

import { type Draft, useSettled } from '../draft';
import { contains, type Drag } from '../surfaceGesture';
import { snap } from './snap';
import {
  captionLine,
  isBlank,
  withCopy,
  withLayer,
  withNewLayer,
  withTextReadable,
} from './textLayers';

interface PlacedText {
  layer: TextLayer;
  box: Rect;
}

/** Small text is still a thumb's width to tap or drag. `scale` is points for each export pixel. */
export function touchBox({ x, y, width, height }: Rect, scale: number): Rect {
  const wide = Math.max(width, TOUCH_TARGET / scale);
  const tall = Math.max(height, TOUCH_TARGET / scale);
  return { x: x - (wide - width) / 2, y: y - (tall - height) / 2, width: wide, height: tall };
}

function usePlacedTexts({ textLayers, ratio }: Styled) {
  const [blocks, setBlocks] = useState(new Map<string, Size>());
  useEffect(() => {
    let isCurrent = true;
    const measure = async (layer: TextLayer) =>
      [layer.id, await measureText(layer, slideSize(ratio))] as const;
    // A font that fails to load is reported by the canvas, which needs it too.
    void Promise.allSettled(textLayers.filter(({ text }) => !isBlank(text)).map(measure)).then(
      (results) => {
        const measured = results.filter((result) => result.status === 'fulfilled');
        if (isCurrent) setBlocks(new Map(measured.map(({ value }) => value)));
      },
    );
    return () => void (isCurrent = false);
  }, [textLayers, ratio]);

  const size = slideSize(ratio);
  return textLayers.flatMap((layer): PlacedText[] => {
    const block = blocks.get(layer.id);
    if (!block) return [];
    const { width, height } = block;
    const corner = { x: layer.x * size.width - width / 2, y: layer.y * size.height - height / 2 };
    return [{ layer, box: { ...corner, width, height } }];
  });
}

/** Selecting, adding and dragging the text of a grid post or a frame. */
export function useTextEditing<Picture extends Styled>(picture: Draft<Picture>) {
  const settled = useSettled(picture);
  const texts = usePlacedTexts(settled);
  const [isOpen, setIsOpen] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const snapLines = useSharedValue<Partial<Point>>({});
  const lookStyle = useRef<TextStyle>(undefined);
  const size = sizeOf(settled);
  const selected =
    settled.textLayers.find(({ id }) => id === selectedId) ?? settled.textLayers.at(-1);

  function select(id: string) {
    setSelectedId(id);
    setIsOpen(true);
  }

  function insert(edit: (picture: Picture, id: string) => Picture) {
    const id = newId();
    picture.change((current) => edit(current, id));
    select(id);
  }

  function dragOf({ layer, box }: PlacedText): Drag {
    const finger = { x: layer.x * size.width, y: layer.y * size.height };
    const margin = TEXT_MARGIN;
    const middle = captionLine(settled);
    let lines: Partial<Point> = {};
    let points = layer.sizePt;
    return {
      move(dx, dy, growth) {
        finger.x += dx;
        finger.y += dy;
        points = clamp(points * growth, TEXT_PT.min, TEXT_PT.max);
        const grown = points / layer.sizePt;
        const across = Math.min(box.width * grown, size.width - 2 * margin);
        const x = snap(finger.x, { length: size.width, extent: across, margin });
        const y = snap(finger.y, {
          length: size.height,
          extent: box.height * grown,
          margin,
          middle,
        });
        if (x.line !== lines.x || y.line !== lines.y) {
          if ((x.line && x.line !== lines.x) || (y.line && y.line !== lines.y)) feelSnap();
          lines = { x: x.line, y: y.line };
          snapLines.set(lines);
        }
        const place = { x: x.centre / size.width, y: y.centre / size.height };
        const moved = { ...layer, ...place, sizePt: Math.round(points) };
        picture.preview((current) => withLayer(current, moved));
      },
      end() {
        snapLines.set({});
        picture.settle();
        select(layer.id);
      },
    };
  }

  const runsOff = ({ box: { x, y, width, height } }: PlacedText) =>
    Math.min(x, y, size.width - x - width, size.height - y - height) < -1;

  return {
    texts,
    snapLines,
    /** Whether the text controls are showing. */
    isOpen,
    setIsOpen,
    selected,
    select,
    notice: texts.some(runsOff) ? 'Some text runs off the picture. Move or shrink it.' : undefined,
    add() {
      const style = selected ? textStyleSchema.parse(selected) : lookStyle.current;
      insert((current, id) => withNewLayer(current, id, style));
    },
    duplicate: (layer: TextLayer) => insert((current, id) => withCopy(current, layer, id)),
    applyLook(look: Look) {
      lookStyle.current = look.text;
      picture.change((current) => {
        const styled = withLook(current, look);
        return look.text ? styled : withTextReadable(current, styled);
      });
    },
    /** Away from the text controls, a pinch is for the photo, whatever lies over it. */
    grab(point: Point, scale: number, isPinch = false) {
      if (isPinch && !isOpen) return undefined;
      const under = texts.filter(({ box }) => contains(touchBox(box, scale), point));
      const text = under.find(({ layer }) => isOpen && layer === selected) ?? under.at(-1);
      return text && dragOf(text);
    },
  };
}

export type TextEditing = ReturnType<typeof useTextEditing>;
