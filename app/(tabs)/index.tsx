export { GridScreen as default } from '@/features/grid/GridScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
