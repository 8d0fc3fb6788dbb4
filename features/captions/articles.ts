/** Common subjects that sound wrong bare: "Lately: the beach", but "Lately: fog". */
const TAKES_THE = new Set(
  `bay beach bridge cabin canal canyon castle cathedral city coast countryside desert farm festival
  forest garden glacier harbor harbour horizon island jungle lake lighthouse market meadow moon
  mountain museum ocean park pier pool river road sea seaside shore sky skyline station street
  studio subway sun valley village waterfall wedding weekend woods zoo`.split(/\s+/),
);

/** Only as typed in lower case: a capital may make it a name. */
export const withArticle = (keyword: string) =>
  TAKES_THE.has(keyword) ? `the ${keyword}` : keyword;
