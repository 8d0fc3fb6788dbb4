export { AppRoot as default } from '@/features/startup/AppRoot';
