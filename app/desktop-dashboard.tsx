export { DesktopScreen as default } from '@/features/desktop/DesktopScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
