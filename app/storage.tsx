export { StorageScreen as default } from '@/features/storage/StorageScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
