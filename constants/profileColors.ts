/** The neutral page of a real profile, which Preview imitates whatever the app's own colours are. */
export const profileColors = {
  light: { page: '#ffffff', ink: '#000000', secondary: '#666666', fill: '#efefef' },
  dark: { page: '#000000', ink: '#f5f5f5', secondary: '#a8a8a8', fill: '#262626' },
};

export type ProfileColors = (typeof profileColors)['light'];
