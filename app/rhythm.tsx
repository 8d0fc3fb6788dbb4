export { RhythmScreen as default } from '@/features/schedule/RhythmScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
