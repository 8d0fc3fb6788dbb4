export { GridPostScreen as default } from '@/features/collage/GridPostScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
