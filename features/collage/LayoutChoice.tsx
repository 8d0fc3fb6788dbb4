import { StyleSheet, View } from 'react-native';

import { themed } from '@/components/theme';
import { over } from '@/features/editor/Marks';
import { PictureChoice } from '@/features/editor/PictureChoice';
import { photoBoxes, slideSize } from '@/lib/canvas/geometry';
import { type GridComposition, type GridLayout } from '@/lib/canvas/composition';

const LAYOUTS: [GridLayout, string][] = [
  ['2h', '2 side by side'],
  ['2v', '2 stacked'],
  ['3', '3 columns'],
  ['4', '4 cells, 2 by 2'],
  ['6', '6 cells, 3 by 2'],
  ['9', '9 cells, 3 by 3'],
];

const SCALE = 1 / 30;
const GUTTER_PX = 60;

interface Props {
  grid: GridComposition;
  onChange: (layout: GridLayout) => void;
}

export function LayoutChoice({ grid, onChange }: Props) {
  const styles = useStyles();
  const { width, height } = slideSize(grid.ratio);
  return (
    <View role="radiogroup" aria-label="Layout" style={styles.row}>
      {LAYOUTS.map(([layout, name]) => (
        <PictureChoice
          key={layout}
          testID={`layout-${layout}`}
          aria-label={name}
          isChosen={layout === grid.layout}
          style={styles.choice}
          onPress={() => onChange(layout)}
        >
          <View style={{ width: width * SCALE, height: height * SCALE }}>
            {photoBoxes({ ...grid, layout, borderPx: GUTTER_PX }).map((box, index) => (
              <View
                key={index}
                style={[over(box, SCALE), styles.cell, layout === grid.layout && styles.chosen]}
              />
            ))}
          </View>
        </PictureChoice>
      ))}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    choice: { flex: 1 },
    cell: { borderRadius: 2, backgroundColor: colors.secondary, opacity: 0.5 },
    chosen: { backgroundColor: colors.accent, opacity: 1 },
  }),
);
