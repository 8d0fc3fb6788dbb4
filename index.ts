import '@/features/startup/configureZod';
import '@/lib/device/notifier';
import 'expo-router/entry';
