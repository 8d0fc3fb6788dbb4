import { StyleSheet, View } from 'react-native';

import { PictureChoice } from '@/components/PictureChoice';
import { SideScroller } from '@/components/SideScroller';
import { themed } from '@/components/theme';
import { GRID_LAYOUTS } from '@/lib/canvas/bestGrid';
import { withLayout } from '@/lib/canvas/edits';
import { guttersOf } from '@/lib/canvas/layouts/grid';
import { cellsOf, sizeOf } from '@/lib/canvas/placement';

import { useEditing } from '../editing';
import { over } from '../stage/viewport';
import { useKeptInView } from '../useKeptInView';

const SCALE = 1 / 30;
const GUTTER_PX = 60;

/** The layouts of a grid post, each as a little picture of its cells. */
export function LayoutChoice() {
  const styles = useStyles();
  const { composition, picture } = useEditing();
  const { scroller, onLayoutOf } = useKeptInView(composition.layout);
  const bare = {
    ...composition,
    frame: undefined,
    gutters: { ...guttersOf(composition), borderPx: GUTTER_PX },
  };
  const { width, height } = sizeOf(bare);
  return (
    <SideScroller label="Layout" role="radiogroup" {...scroller}>
      {GRID_LAYOUTS.map(([name, { label }]) => {
        const isChosen = name === composition.layout;
        return (
          <PictureChoice
            key={name}
            testID={`layout-${name}`}
            aria-label={label}
            isChosen={isChosen}
            style={styles.choice}
            onLayout={onLayoutOf(name)}
            onPress={() => picture.change((all) => withLayout(all, name))}
          >
            <View style={{ width: width * SCALE, height: height * SCALE }}>
              {cellsOf(withLayout(bare, name)).map(({ box }, index) => (
                <View
                  key={index}
                  style={[over(box, SCALE), styles.cell, isChosen && styles.chosen]}
                />
              ))}
            </View>
          </PictureChoice>
        );
      })}
    </SideScroller>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    choice: { width: 48 },
    cell: { borderRadius: 2, backgroundColor: colors.secondary, opacity: 0.5 },
    chosen: { backgroundColor: colors.accent, opacity: 1 },
  }),
);
