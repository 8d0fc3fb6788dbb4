export { CarouselScreen as default } from '@/features/carousel/CarouselScreen';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
