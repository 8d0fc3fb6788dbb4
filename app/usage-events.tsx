export { UsageEventsScreen as default } from '@/features/privacy/UsageEventsScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
