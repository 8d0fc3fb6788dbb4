// What Instagram accepts and shows, as of January 2027.

export const SLIDE_WIDTH = 1080;
/** 9:16 is for a reel's cover alone. */
export const SLIDE_HEIGHTS = { '1:1': 1080, '4:5': 1350, '3:4': 1440, '9:16': 1920 } as const;

/** Width over height. */
export const WIDEST_POST = 1.91;
export const TALLEST_POST = 3 / 4;
export const TILE_ASPECT = 3 / 4;

export const GRID_COLUMNS = 3;
export const MAX_PINS = 3;
export const MAX_SLIDES = 20;
export const MAX_CAPTION_LENGTH = 2200;
export const MAX_BIO_LENGTH = 150;
export const MAX_HASHTAGS = 5;
export const MAX_HANDLE_LENGTH = 30;
