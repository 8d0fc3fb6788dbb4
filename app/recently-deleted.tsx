export { RecentlyDeletedScreen as default } from '@/features/recentlyDeleted/RecentlyDeletedScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
