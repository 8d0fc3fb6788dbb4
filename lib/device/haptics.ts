import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

// A phone without a motor refuses, which is nothing to report.
const ignore = () => undefined;

export const feelLift = () => void impactAsync(ImpactFeedbackStyle.Medium).catch(ignore);
export const feelSnap = () => void selectionAsync().catch(ignore);
