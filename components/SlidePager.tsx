import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageStrip } from './PageStrip';
import { themed } from './theme';
import { Typography } from './Typography';

/** Pages this far from the one in view are drawn; twenty decoded slides would fill the memory. */
const DRAWN_AHEAD = 2;

interface Props<Page> {
  pages: readonly Page[];
  /** The size of one page, in points. */
  width: number;
  height: number;
  renderPage: (page: Page, index: number) => ReactNode;
}

/** Swipes through pages that touch edge to edge, as a carousel's slides do once posted. */
export function SlidePager<Page>(props: Props<Page>) {
  // Another number of pages is another carousel, which starts at its first slide.
  return <Pages key={props.pages.length} {...props} />;
}

function Pages<Page>({ pages, width, height, renderPage }: Props<Page>) {
  const styles = useStyles();
  const [shown, setShown] = useState(0);
  return (
    <View style={styles.pager}>
      <View style={{ width, height }}>
        <PageStrip label="Slides" page={shown} onPageChange={setShown}>
          {pages.map((page, index) => (
            <View key={index} collapsable={false} style={styles.page}>
              {Math.abs(index - shown) <= DRAWN_AHEAD && renderPage(page, index)}
            </View>
          ))}
        </PageStrip>
        {pages.length > 1 && (
          <View style={styles.counter}>
            <Typography
              testID="slide-position"
              aria-live="polite"
              variant="small"
              color="onCharcoal"
            >
              {shown + 1}/{pages.length}
            </Typography>
          </View>
        )}
      </View>
      {pages.length > 1 && (
        <View style={styles.dots}>
          {pages.map((_, index) => (
            <View key={index} style={[styles.dot, index === shown && styles.shownDot]} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    pager: { alignItems: 'center', gap: 10 },
    page: { width: '100%', height: '100%' },
    counter: {
      position: 'absolute',
      top: 10,
      right: 10,
      paddingHorizontal: 9,
      paddingVertical: 4,
      borderRadius: 12,
      backgroundColor: colors.charcoal,
      pointerEvents: 'none',
    },
    dots: { flexDirection: 'row', gap: 5 },
    dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.rule },
    shownDot: { backgroundColor: colors.accent },
  }),
);
