export { WelcomeScreen as default } from '@/features/profiles/WelcomeScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
