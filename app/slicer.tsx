export { EditorScreen as default } from '@/features/editor/EditorScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
