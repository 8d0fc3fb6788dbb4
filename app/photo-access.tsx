export { PhotoAccessScreen as default } from '@/features/photos/PhotoAccessScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
