export { FrameScreen as default } from '@/features/frame/FrameScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
