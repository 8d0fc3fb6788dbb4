export { PostScreen as default } from '@/features/post/PostScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
