export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
export { ReviewScreen as default } from '@/features/screenshots/ReviewScreen';
