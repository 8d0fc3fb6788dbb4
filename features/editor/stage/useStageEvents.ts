// What taps, gestures and a wheel on the stage do to the draft and the selection.
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { recentred } from '@/lib/canvas/crop';
import { inOwnPhoto } from '@/lib/canvas/edits';
import type { Point } from '@/lib/canvas/geometry';
import { withPhotosSwapped } from '@/lib/canvas/layers';
import { cellsOf } from '@/lib/canvas/placement';
import { covers } from '@/lib/canvas/pose';
import { inPart } from '@/lib/plan/draft';

import { fillCells } from '../adding';
import type { Editing } from '../editing';
import { toolFor } from '../selection';
import { carriedAlong, type Draggable, draggableAt, keptWithin, startOf } from './dragging';
import { cellAt, dropped } from './drops';
import { stagedPartsOf } from './stagedParts';
import type { StageEvents } from './stageGesture';
import type { Target } from './targets';
import { onStage, type Viewport } from './viewport';

/** Letting go of a mouse drag or a pinch also presses whatever it began on. That is no tap. */
const PRESS_AFTER_DRAG_MS = 100;

/** The tools follow the slide that has been scrolled to. */
export function selectPartAt({ editor, post, part }: Editing, x: number) {
  const inView = stagedPartsOf(post.value).filter(
    (each) => x >= each.x && x <= each.x + each.width,
  );
  if (!inView.some(({ key }) => key === part.key)) editor.select({ key: inView[0]?.key });
}

export function useStageEvents(editing: Editing, targets: Target[], view: Viewport) {
  const { editor, post, selection, middle } = editing;
  const [dragged, setDragged] = useState<Draggable>();
  const isDragging = useRef(false);
  const endDrag = () => setTimeout(() => (isDragging.current = false), PRESS_AFTER_DRAG_MS);
  const targetOf = (held?: Draggable) =>
    targets.find(({ part, layer }) => part.key === held?.key && layer.id === held.layerId);

  const select = ({ part: { key, composition }, layer }: Target) =>
    editor.select({ key, layerId: layer.id, tool: toolFor(composition, layer, selection.tool) });

  const events: StageEvents = {
    onGrab(held) {
      isDragging.current = true;
      setDragged(held);
      const target = targetOf(held);
      if (target && held?.kind === 'move') select(target);
    },
    onDivide: (held, move) => post.preview(dropped(held, move, move.centre)),
    onDrop(held, move, finger) {
      endDrag();
      setDragged(undefined);
      post.change(dropped(held, move, finger));
      const target = targetOf(held);
      if (!target || held.kind === 'move') return;
      const landing = held.kind === 'carry' ? cellAt(target.part, finger)?.layer.id : undefined;
      // A lone photo that is selected would take the next swipe from the stage.
      const layerId =
        cellsOf(target.part.composition).length > 1 || target.isSelected
          ? (landing ?? held.layerId)
          : undefined;
      editor.select({ key: held.key, layerId });
    },
    onRest(x) {
      endDrag();
      selectPartAt(editing, x);
    },
    onDoubleTap(point) {
      const target = targets.findLast(({ area }) => covers(area, point));
      const cell = target && cellsOf(target.part.composition)[target.cellIndex ?? -1];
      if (cell?.photo && target) post.change(inPart(target.part.key, inOwnPhoto(cell, recentred)));
    },
  };

  function tap(target: Target) {
    if (isDragging.current) return undefined;
    const { part, layer, isSelected } = target;
    if (layer.kind !== 'text') Keyboard.dismiss();
    if (selection.isSwapping && part.key === selection.key) {
      post.change(
        inPart(part.key, (all) => withPhotosSwapped(all, selection.layerId ?? '', layer.id)),
      );
      return select(target);
    }
    if (layer.kind === 'photo' && !layer.photo) {
      editor.select({ key: part.key, layerId: undefined });
      return fillCells(
        editor,
        part,
        cellsOf(part.composition).filter((cell) => cell.layer === layer),
      );
    }
    return isSelected && layer.kind !== 'text'
      ? editor.select({ layerId: undefined })
      : select(target);
  }

  function tapBeside() {
    if (isDragging.current) return;
    Keyboard.dismiss();
    editor.select({ layerId: undefined });
  }

  const wheel = {
    scroll(points: number) {
      const x = keptWithin(middle.get() + points / view.scale, view.least, view.most);
      middle.set(x);
      selectPartAt(editing, x);
    },
    zoom(growth: number, at: Point, run: string) {
      const point = onStage(view, middle.get(), at);
      const held = draggableAt(targets, {
        point,
        isPinch: true,
        isSideways: false,
        canScroll: true,
      });
      const pinch = (spread: number) => ({ centre: point, spread, degrees: 0 });
      const move = held && carriedAlong(held, startOf(held), pinch(1), pinch(growth));
      if (held && move) post.change(dropped(held, move, point), run);
    },
  };

  return { dragged, events, tap, tapBeside, wheel };
}

export type Wheel = ReturnType<typeof useStageEvents>['wheel'];
