export { WelcomeScreen as default } from '@/features/welcome/WelcomeScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
