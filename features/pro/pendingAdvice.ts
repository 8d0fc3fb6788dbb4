import { Platform } from 'react-native';

/** Only the app can acknowledge a purchase to Google, and only once it has been paid for. */
export const PENDING_ADVICE =
  Platform.OS === 'android'
    ? 'Open Feed Planner within three days of paying, or Google Play refunds the purchase.'
    : 'Pro unlocks as soon as the purchase is approved.';
