export const MAX_PROFILES = 20;
export const MAX_DISPLAY_NAME_LENGTH = 64;
export const MAX_PLACEHOLDER_LENGTH = 40;
export const UNDO_STEPS = 50;
/** How long Recently deleted keeps a thing. */
export const KEPT_DAYS = 30;

export const IMPORT_LONG_EDGE = 2160;
export const MAX_PHOTO_MEGAPIXELS = 250;
export const MAX_PHOTO_MEGABYTES = 200;

// Sizes in the editors are pixels of the 1080 px export.
export const SLICE_COUNT = { min: 2, max: 20 };
export const BORDER_PX = { min: 0, max: 40 };
export const RADIUS_PX = { min: 0, max: 30 };
export const PADDING_PX = { min: 0, max: 300 };
export const TEXT_PT = { min: 12, max: 120 };
/** Where layers are placed freely, and on a banner. */
export const TITLE_PT = { min: 12, max: 900 };
export const MAX_TEXT_LENGTH = 2200;
export const MAX_LAYERS = 100;
/** What a design arranges. */
export const DESIGN_PHOTOS = { min: 2, max: 30 };
