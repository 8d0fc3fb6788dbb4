import { Linking, Platform } from 'react-native';

const APP = 'instagram://app';
const SITE = 'https://www.instagram.com/';

/** Opens its app, or else its site. Nothing is handed over. */
export const openInstagram = () =>
  Platform.OS === 'web'
    ? Linking.openURL(SITE)
    : Linking.openURL(APP).catch(() => Linking.openURL(SITE));
