import { router } from 'expo-router';

/** Closes every screen above the tabs, and shows the Grid. */
export const returnToGrid = () => router.dismissTo('/');
