import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const appId = process.env.APP_ID ?? 'app.feedplanner';

const config: ExpoConfig = {
  name: 'Feed Planner',
  slug: 'feed-planner',
  scheme: 'feedplanner',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: appId, supportsTablet: false },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/images/mark.png', backgroundColor: '#FFFCF5' },
    predictiveBackGestureEnabled: false,
  },
  web: { output: 'single', favicon: './assets/images/icon.png' },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/images/mark.png',
        imageWidth: 200,
        backgroundColor: '#FFFCF5',
        dark: { backgroundColor: '#171615' },
      },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default config;
