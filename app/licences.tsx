export { LicencesScreen as default } from '@/features/privacy/LicencesScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
