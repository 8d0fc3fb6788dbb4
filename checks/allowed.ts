// All that the phone apps may ask for or collect, each with its reason.

export const ANDROID_PERMISSIONS = {
  'android.permission.ACCESS_NETWORK_STATE': 'Uploads wait while the phone is offline',
  'android.permission.INTERNET': 'Cloud sync, the desktop dashboard and usage events',
  'android.permission.POST_NOTIFICATIONS': 'Reminders, asked for when they are turned on',
  'android.permission.READ_EXTERNAL_STORAGE up to API 32': 'Picking photos before Android 13',
  'android.permission.RECEIVE_BOOT_COMPLETED': 'Setting reminders again after a restart',
  'android.permission.VIBRATE': 'The feel of a lifted tile',
  'android.permission.WAKE_LOCK': 'Android’s job scheduler, which the reminders’ library runs on',
  'android.permission.WRITE_EXTERNAL_STORAGE up to API 32': 'Saving slides before Android 13',
  'com.android.vending.BILLING': 'Buying Pro',
};

export const IOS_PERMISSIONS = {
  NSLocalNetworkUsageDescription: 'Development builds only; a build phase strips it from a release',
  NSPhotoLibraryAddUsageDescription: 'Saving slides',
  NSPhotoLibraryUsageDescription: 'Picking photos',
};

export const IOS_ENTITLEMENTS = {
  'com.apple.developer.icloud-container-identifiers': 'Cloud sync',
  'com.apple.developer.icloud-services': 'Cloud sync',
  'com.apple.developer.ubiquity-container-identifiers': 'Cloud sync',
};

/** Apple's names for what reaches our server. */
export const COLLECTED_DATA = {
  DeviceID: 'The random id of the install',
  OtherUserContent: 'A paired desktop’s name, and the names of the files that it sends',
  PhotosorVideos: 'The slides of shared profiles, and photos sent from a desktop',
  ProductInteraction: 'Usage events',
  PurchaseHistory: 'The pro_purchased event',
  UserID: 'The handles of shared profiles',
};
