export { ComingUpScreen as default } from '@/features/schedule/ComingUpScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
