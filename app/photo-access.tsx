export { PhotoAccessScreen as default } from '@/features/import/PhotoAccessScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
