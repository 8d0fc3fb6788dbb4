import '@/features/startup/configureZod';
import 'expo-router/entry';
