export { AboutScreen as default } from '@/features/privacy/AboutScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
