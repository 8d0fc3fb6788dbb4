const light = {
  page: '#FFFCF5',
  /** Behind the Grid, where a tinted page would tint the photos. */
  neutral: '#FFFFFF',
  /** Settings, forms, sheets and dialogs. */
  surface: '#FFFFFF',
  field: '#F7F7F7',
  stone: '#EAE8E3',
  /** Around a picture that is being edited: a pure grey, which tints nothing. */
  surround: '#E4E4E4',
  charcoal: '#3E3C3C',
  rule: '#DEDBD3',
  ink: '#1E1E1E',
  text: '#333333',
  title: '#444444',
  secondary: '#666666',
  // Marks and fills only: these three are too pale to carry text.
  blue: '#6198FF',
  coral: '#FF9191',
  green: '#49DC95',
  accent: '#2466E8',
  onAccent: '#FFFFFF',
  danger: '#C93434',
  onCharcoal: '#FFFFFF',
  /** The fill of a chosen chip or option: the opposite of the page. */
  chosen: '#3E3C3C',
  onChosen: '#FFFFFF',
  /** Under white words on a photo. */
  overPhoto: 'rgba(0, 0, 0, 0.56)',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  page: '#171615',
  neutral: '#121212',
  surface: '#1F1E1D',
  field: '#2B2A28',
  stone: '#2F2D2A',
  surround: '#2A2A2A',
  charcoal: '#4A4745',
  rule: '#3D3B38',
  ink: '#F5F2EB',
  text: '#E9E6DF',
  title: '#E9E6DF',
  secondary: '#ADA9A1',
  accent: '#8AB2FF',
  onAccent: '#10203F',
  danger: '#FF9191',
  chosen: '#F5F2EB',
  onChosen: '#171615',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const palettes = { light, dark };

export const fontFaces = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
} as const;

export const typeScale = {
  display: { fontFamily: fontFaces.semibold, fontSize: 22, lineHeight: 29 },
  title: { fontFamily: fontFaces.semibold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fontFaces.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFaces.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFaces.semibold, fontSize: 14, lineHeight: 19 },
  note: { fontFamily: fontFaces.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFaces.semibold, fontSize: 12, lineHeight: 16 },
} as const;

export const PAGE_PADDING = 20;
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;
export const RADIUS = 12;
