import { useState } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { countOf } from '@/components/wording';
import { useSettled } from '@/features/editor/draft';
import { Looks } from '@/features/editor/looks/Looks';
import { editPhotoAt } from '@/features/editor/photoEdits';
import { PhotoTools } from '@/features/editor/PhotoTools';
import { ColorSetting, LengthSetting } from '@/features/editor/Settings';
import { softBoxes } from '@/features/editor/sharpness';
import { StyledEditor } from '@/features/editor/text/StyledEditor';
import { useTextEditing } from '@/features/editor/text/useTextEditing';
import { useEditor } from '@/features/editor/useEditor';
import { choosePhotos } from '@/features/photos/choosePhotos';
import { centred, type GridComposition, photosOf } from '@/lib/canvas/composition';

import {
  cellCount,
  cellsToFill,
  emptyCells,
  hiddenPhotos,
  withCell,
  withLayout,
  withPhotos,
} from './gridEdits';
import { gridPostKind } from './gridPostKind';
import { GridSurface } from './GridSurface';
import { LayoutChoice } from './LayoutChoice';

function sharpnessNotice(grid: GridComposition) {
  const cells = softBoxes(grid).map((cell) => cell + 1);
  if (cells.length === 0) return undefined;
  const subject = cells.length === 1 ? `Cell ${cells[0]} is` : `${cells.length} cells are`;
  return `${subject} zoomed past sharpness.`;
}

function hintFor(grid: GridComposition) {
  const hidden = hiddenPhotos(grid).length;
  if (hidden > 0) return `${countOf(hidden, 'more photo')} kept for a larger layout.`;
  return photosOf(grid).length === 0
    ? 'Tap a cell, or fill them all.'
    : 'Drag or pinch a photo. Hold it to swap.';
}

export function GridPostScreen() {
  const editor = useEditor(gridPostKind);
  const { draft } = editor;
  const grid = useSettled(draft);
  const text = useTextEditing(draft);
  const [chosen, setChosen] = useState(-1);
  const photo = !text.isOpen && chosen < cellCount(grid.layout) ? grid.cells[chosen] : undefined;

  function select(cell: number) {
    setChosen(cell);
    text.setIsOpen(false);
  }

  async function fillCell(cell: number) {
    const [media] = await choosePhotos(1);
    if (!media) return;
    draft.change((current) => withCell(current, cell, centred(media)));
    select(cell);
  }

  async function fillCells() {
    const picked = await choosePhotos(cellsToFill(grid).length);
    draft.change((current) => withPhotos(current, picked));
  }

  const tools = photo && (
    <>
      <IconButton icon="image-outline" label="Replace photo" onPress={() => fillCell(chosen)} />
      <PhotoTools
        canFit
        photo={photo}
        onChange={(edit) => draft.change(editPhotoAt(chosen, edit))}
      />
      <IconButton
        icon="trash-outline"
        label="Clear cell"
        onPress={() => draft.change((current) => withCell(current, chosen, null))}
      />
    </>
  );

  return (
    <StyledEditor
      {...{ editor, text, tools }}
      title="Grid post"
      tab="Layout"
      picture={draft}
      notice={sharpnessNotice(grid)}
      hint={hintFor(grid)}
      surface={(width) => (
        <GridSurface
          {...{ text, width }}
          picture={draft}
          selected={photo ? chosen : undefined}
          onSelect={select}
          onTap={(cell) => (grid.cells[cell] ? select(cell) : fillCell(cell))}
        />
      )}
    >
      <LayoutChoice
        grid={grid}
        onChange={(layout) => draft.change((current) => withLayout(current, layout))}
      />
      <Button
        compact
        kind="secondary"
        icon="images-outline"
        label={emptyCells(grid).length > 0 ? 'Fill cells' : 'Replace photos'}
        testID="fill-cells"
        onPress={fillCells}
      />
      <LengthSetting draft={draft} name="borderPx" />
      <LengthSetting draft={draft} name="radiusPx" />
      <ColorSetting draft={draft} name="borderColor" picture={grid} />
      <ColorSetting draft={draft} name="bgColor" picture={grid} />
      <Looks profileId={editor.profileId} picture={grid} onApply={text.applyLook} />
    </StyledEditor>
  );
}
