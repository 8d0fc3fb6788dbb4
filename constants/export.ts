export const SLIDE_JPEG_QUALITY = 95;
