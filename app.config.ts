import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const appId = process.env.APP_ID ?? 'app.feedplanner';
const iCloudContainer = `iCloud.${appId}`;

const photosPermission =
  'Feed Planner copies the photos that you choose into your plan. It takes no others.';
const savePhotosPermission = 'Feed Planner saves your finished slides to Photos, ready to post.';

/** Libraries ask for these, and the app has no use for them. */
const blockedPermissions = [
  'android.permission.ACCESS_ADSERVICES_AD_ID',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_MEDIA_LOCATION',
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.READ_MEDIA_AUDIO',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VIDEO',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.gms.permission.AD_ID',
];

// Apple counts whatever travels with the install's id as linked, even without an account.
const collected = (type: string, ...purposes: string[]) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: purposes.map(
    (purpose) => `NSPrivacyCollectedDataTypePurpose${purpose}`,
  ),
});

const accessed = (category: string, ...reasons: string[]) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [
    collected('DeviceID', 'Analytics', 'AppFunctionality'),
    collected('ProductInteraction', 'Analytics'),
    collected('PurchaseHistory', 'Analytics'),
    collected('PhotosorVideos', 'AppFunctionality'),
    collected('UserID', 'AppFunctionality'),
    collected('OtherUserContent', 'AppFunctionality'),
  ],
  // The reasons that the libraries give in their own manifests.
  NSPrivacyAccessedAPITypes: [
    accessed('FileTimestamp', 'C617.1', '0A2A.1', '3B52.1'),
    accessed('DiskSpace', 'E174.1', '85F4.1'),
    accessed('SystemBootTime', '35F9.1'),
    accessed('UserDefaults', 'CA92.1'),
  ],
};

const config: ExpoConfig = {
  name: 'Feed Planner',
  slug: 'feed-planner',
  scheme: 'feedplanner',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    // Not through the cloud library's plugin, which would show the container in the Files app.
    entitlements: {
      'com.apple.developer.icloud-container-identifiers': [iCloudContainer],
      'com.apple.developer.ubiquity-container-identifiers': [iCloudContainer],
      'com.apple.developer.icloud-services': ['CloudDocuments'],
    },
    privacyManifests,
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/images/mark.png', backgroundColor: '#FFFCF5' },
    predictiveBackGestureEnabled: false,
    blockedPermissions,
  },
  web: { output: 'single', favicon: './assets/images/icon.png' },
  plugins: [
    'expo-router',
    // Without the scene life cycle, an app built with Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-iap',
    [
      'expo-image-picker',
      { photosPermission, cameraPermission: false, microphonePermission: false },
    ],
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission,
        granularPermissions: [],
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'react-native-notify-kit',
      {
        android: {
          icons: [{ name: 'reminder', path: './assets/images/reminder.png', type: 'small' }],
        },
      },
    ],
    './plugins/withAndroidStorage',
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
