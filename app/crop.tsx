export { CropScreen as default } from '@/features/crop/CropScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
