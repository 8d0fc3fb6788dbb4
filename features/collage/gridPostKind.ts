import { askToConfirm } from '@/components/dialogs';
import { countOf } from '@/components/wording';
import type { EditorKind } from '@/features/editor/openEditor';
import { draftLayersSchema, requireText } from '@/features/editor/text/textLayers';
import { type GridComposition, gridSchema } from '@/lib/canvas/composition';

import { cellCount, emptyCells, gridFrom, hiddenPhotos, isOneGrid } from './gridEdits';

export const gridPostKind: EditorKind<GridComposition> = {
  route: '/grid-post',
  schema: gridSchema.extend({ textLayers: draftLayersSchema }),
  open: ({ parts, ratio }) => gridFrom(parts, ratio),
  async compose(grid, parts) {
    requireText(grid.textLayers);
    const empty = emptyCells(grid).length;
    if (empty === cellCount(grid.layout) && grid.textLayers.length === 0) {
      throw new Error('Add a photo first: tap a cell, or fill them all at once.');
    }
    const hidden = hiddenPhotos(grid).length;
    const isChangingType = parts.length > 0 && !isOneGrid(parts);
    const questions = [
      empty > 0 && {
        title: `Save with ${countOf(empty, 'empty cell')}?`,
        message: 'An empty cell shows the background colour.',
        action: 'Save anyway',
      },
      isChangingType &&
        hidden > 0 && {
          title: `Leave out ${countOf(hidden, 'photo')}?`,
          message: 'This layout has too few cells for all of the post’s photos.',
          action: 'Leave out and save',
        },
    ];
    for (const question of questions) {
      if (question && !(await askToConfirm(question))) return undefined;
    }
    return [[grid]];
  },
};
