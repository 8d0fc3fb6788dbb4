export { SettingsScreen as default } from '@/features/settings/SettingsScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
