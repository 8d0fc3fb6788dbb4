export { SlicerScreen as default } from '@/features/slicer/SlicerScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
