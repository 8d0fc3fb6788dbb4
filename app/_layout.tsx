export { AppRoot as default } from '@/features/startup/AppRoot';
export { RootCrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
