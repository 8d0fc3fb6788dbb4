// What taps, gestures and a wheel on the stage do to the draft and the selection.
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { recentred } from '@/lib/canvas/crop';
import { inCell } from '@/lib/canvas/edits';
import type { Point } from '@/lib/canvas/geometry';
import { withPhotosSwapped } from '@/lib/canvas/layers';
import { cellsOf } from '@/lib/canvas/placement';
import { covers, type Move } from '@/lib/canvas/pose';
import { type Draft, inPart } from '@/lib/plan/draft';

import { fillCells } from '../adding';
import type { Editing } from '../editing';
import { toolFor } from '../selection';
import { type Grip, gripFor, keptWithin, startOf } from './grips';
import { sheetsOf } from './sheets';
import { carriedAlong, type StageEvents } from './stageGesture';
import { cellAt, dropped, type Target } from './targets';
import { onStage, type Viewport } from './viewport';

/** Letting go of a mouse drag or a pinch also presses whatever it began on. That is no tap. */
const PRESS_AFTER_DRAG_MS = 100;

/** The tools follow the slide that has been scrolled to. */
export function selectPartAt({ editor, post, part }: Editing, x: number) {
  const inView = sheetsOf(post.value).filter((sheet) => x >= sheet.x && x <= sheet.x + sheet.width);
  if (!inView.some(({ key }) => key === part.key))
    editor.select({ key: inView[0]?.key, layerId: undefined });
}

export function useStageEvents(editing: Editing, targets: Target[], view: Viewport) {
  const { editor, post, selection, middle } = editing;
  const [grip, setGrip] = useState<Grip>();
  const isDragging = useRef(false);
  const endDrag = () => setTimeout(() => (isDragging.current = false), PRESS_AFTER_DRAG_MS);
  const targetOf = (held?: Grip) =>
    targets.find(({ sheet, layer }) => sheet.key === held?.key && layer.id === held.layerId);

  const select = ({ sheet: { key, composition }, layer }: Target) =>
    editor.select({ key, layerId: layer.id, tool: toolFor(composition, layer, selection.tool) });

  const editOf = (held: Grip, move: Move, finger: Point) => (draft: Draft) => {
    const sheet = sheetsOf(draft).find(({ key }) => key === held.key);
    return sheet ? inPart(held.key, dropped(sheet, held, move, finger))(draft) : draft;
  };

  const events: StageEvents = {
    onGrab(held) {
      isDragging.current = true;
      setGrip(held);
      const target = targetOf(held);
      if (target && held?.kind === 'move') select(target);
    },
    onDivide: (held, move) => post.preview(editOf(held, move, move.centre)),
    onDrop(held, move, finger) {
      endDrag();
      setGrip(undefined);
      post.change(editOf(held, move, finger));
      const target = targetOf(held);
      if (!target || held.kind === 'move') return;
      const landing = held.kind === 'carry' ? cellAt(target.sheet, finger)?.layer.id : undefined;
      // A lone photo that is selected would take the next swipe from the stage.
      const layerId =
        cellsOf(target.sheet.composition).length > 1 || target.isSelected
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
      const cell = target && cellsOf(target.sheet.composition)[target.cellIndex ?? -1];
      if (cell?.photo && target) post.change(inPart(target.sheet.key, inCell(cell, recentred)));
    },
  };

  function tap(target: Target) {
    if (isDragging.current) return undefined;
    const { sheet, layer, isSelected } = target;
    if (layer.kind !== 'text') Keyboard.dismiss();
    if (selection.isSwapping && sheet.key === selection.key) {
      post.change(
        inPart(sheet.key, (all) => withPhotosSwapped(all, selection.layerId ?? '', layer.id)),
      );
      return select(target);
    }
    if (layer.kind === 'photo' && !layer.photo) {
      editor.select({ key: sheet.key, layerId: undefined });
      return fillCells(
        editor,
        sheet,
        cellsOf(sheet.composition).filter((cell) => cell.layer === layer),
      );
    }
    return isSelected && layer.kind !== 'text'
      ? editor.select({ layerId: undefined })
      : select(target);
  }

  const wheel = {
    scroll: (points: number) =>
      middle.set(keptWithin(middle.get() + points / view.scale, view.least, view.most)),
    zoom(growth: number, at: Point, run: string) {
      const point = onStage(view, middle.get(), at);
      const held = gripFor(targets, { point, isPinch: true, isSideways: false, canScroll: true });
      const move = held && carriedAlong(held, startOf(held), point, point, growth, 0);
      if (held && move) post.change(editOf(held, move, point), run);
    },
  };

  return { grip, events, tap, wheel };
}

export type Wheel = ReturnType<typeof useStageEvents>['wheel'];
