export { CreateScreen as default } from '@/features/create/CreateScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
