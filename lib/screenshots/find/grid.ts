// Finds a profile's grid from the picture alone: every likely page and set of columns is tried, and
// the one whose tiles explain the greatest length of edges wins.
import { maxBy, range, sumBy, uniqBy } from 'es-toolkit';

import { TILE_ASPECT } from '@/constants/instagram';

import { type Cell, cellsInView, type Lattice } from './cells';
import { edgeToEdge, hasSides, likelyColumns, sharpenColumns } from './columns';
import { clarityOf } from './gutters';
import { type Gray, likelyPages, type Page } from './pixels';
import { fitRows, marginIn, readColumns, tileEvidence } from './rows';
import { cellSpan, type Ruler, sharpen } from './ruler';
import { findTabBar, type TabBar } from './tabBar';

export type Refusal = 'noGrid' | 'otherTab';

export interface Grid {
  page: Page;
  columns: Ruler;
  tabBar?: TabBar;
  cells: Cell[];
}

const REELS_TAB_ASPECT = 9 / 16;
/** The evidence of a tile that shows most of both edges. */
const SURE_TILE = 0.45;
const LEAST_SURE_TILES = 2;
/** With this many, or with tabs above them, no other reading is tried. */
const PLENTY_OF_TILES = 6;
/** For each column, even if no gutter shows under the tabs. */
const TAB_BAR_EVIDENCE = 0.2;
/** How much better a less usual reading has to be than the usual one. */
const CLEAR_LEAD = 1.25;

const witnessesOf = ({ page, columns, rows, strips }: Lattice) =>
  range(rows.count).flatMap((index) => {
    const span = cellSpan(rows, index);
    const [top, bottom] = [Math.round(span.from), Math.round(span.to)];
    const clarity = clarityOf(page, columns, span);
    return strips.map((strip) => ({
      strip,
      index,
      margin: marginIn(strip, top, bottom),
      evidence: tileEvidence(strip, top, bottom) * clarity,
    }));
  });

function readingOf(page: Page, columns: Ruler, lead = 1) {
  const strips = readColumns(page, columns);
  const tabBar = findTabBar(page, columns, strips);
  const { rows, score } = fitRows(strips, columns, TILE_ASPECT, tabBar?.bottom);
  const witnesses = witnessesOf({ page, columns, rows, strips });
  const sureTiles = witnesses.filter(({ evidence }) => evidence > SURE_TILE);
  const underTabs = tabBar && { from: tabBar.bottom, to: tabBar.bottom + columns.pitch };
  const evidence =
    sumBy(witnesses, (witness) => witness.evidence ** 2) +
    (underTabs ? columns.count * (TAB_BAR_EVIDENCE + clarityOf(page, columns, underTabs)) : 0);
  const rank = evidence * columns.pitch * lead;
  return { page, columns, rows, strips, tabBar, score, witnesses, sureTiles, rank };
}

function bestReading(gray: Gray) {
  const pages = likelyPages(gray);
  const inApp = pages.flatMap((page) =>
    edgeToEdge(page).map((each) => readingOf(page, each, CLEAR_LEAD)),
  );
  const isSettled = inApp.some(
    ({ sureTiles, tabBar }) => sureTiles.length >= (tabBar ? LEAST_SURE_TILES : PLENTY_OF_TILES),
  );
  const onWebsite = (isSettled ? [] : pages).flatMap((page) =>
    likelyColumns(page).map((columns) => readingOf(page, columns)),
  );
  return maxBy([...inApp, ...onWebsite], ({ rank }) => rank);
}

export function findGrid(gray: Gray): Grid | Refusal {
  const best = bestReading(gray);
  if (!best) return 'noGrid';
  const { page, strips, tabBar, witnesses, sureTiles } = best;
  const ceiling = tabBar?.bottom;
  const asReels = fitRows(strips, best.columns, REELS_TAB_ASPECT, ceiling).score;
  const isReels = asReels > Math.max(best.score * CLEAR_LEAD, LEAST_SURE_TILES);
  if (isReels || tabBar?.isOnPosts === false) return 'otherTab';
  if (!tabBar && sureTiles.length < LEAST_SURE_TILES) return 'noGrid';

  const rows = sharpen(
    best.rows,
    witnesses.filter(({ evidence }) => evidence > SURE_TILE / 8),
  );
  const sureRows = sureTiles.map(({ index }) => cellSpan(rows, index));
  if (
    !tabBar &&
    !hasSides(
      page,
      best.columns,
      uniqBy(sureRows, ({ from }) => from),
    )
  )
    return 'noGrid';
  const from = ceiling ?? Math.max(0, sureRows[0]!.from);
  const sure = { from, to: sureRows.at(-1)?.to ?? from };

  const band = { from, to: Math.min(page.height, Math.max(sure.to, from + rows.pitch / 4)) };
  const columns = sharpenColumns(page, best.columns, band);
  const cells = cellsInView({ page, columns, rows, strips }, sure, ceiling);
  return cells.length > 0 ? { page, columns, tabBar, cells } : 'noGrid';
}
