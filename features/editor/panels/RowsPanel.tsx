import { ChipChoice } from '@/components/Chip';
import { ControlRow } from '@/components/Controls';
import { Typography } from '@/components/Typography';
import { GRID_COLUMNS } from '@/constants/instagram';
import { extentOf } from '@/lib/canvas/placement';

import { FitChoice } from '../controls/FitChoice';
import { field } from '../editable';
import { useEditing } from '../editing';

const ROWS = [1, 2, 3, 4].map((value) => ({
  value,
  label: `${value * GRID_COLUMNS} tiles`,
  testID: `banner-rows-${value}`,
}));

export function RowsPanel() {
  const { picture, composition } = useEditing();
  return (
    <>
      <ChipChoice
        label="Size"
        options={ROWS}
        {...field(picture, 'rows')}
        value={extentOf(composition).rows}
      />
      <ControlRow>
        <FitChoice />
      </ControlRow>
      <Typography variant="note" color="secondary">
        Each tile is a post. They move as one, and you post the last one first.
      </Typography>
    </>
  );
}
