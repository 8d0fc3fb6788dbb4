/** Makers of advertising, attribution, analytics, crash and update SDKs, and the ad ids' readers. */
const NAMES = `
  adcolony adjust admob adservices adsupport advertising airbridge amplitude analytics appcenter
  applovin appmetrica appodeal appsflyer apptrackingtransparency aptabase attribution
  audience-network bugsnag braze chartboost clarity clevertap code-push countly crashlytics
  datadog expo-insights expo-observe facebook-android-sdk facebook-core fbaudiencenetwork fbsdk
  fbsdkcorekit firebase flurry fullstory googleappmeasurement gtag heap-core idfa inmobi instabug
  install-referrer installreferrer io.branch branchsdk react-native-branch ironsource kochava
  logrocket matomo mixpanel mobile-ads moengage newrelic onesignal pangle play-services-ads
  play-services-measurement plausible posthog revenuecat react-native-purchases rudderstack segment
  sentry singular smartlook statsig tapjoy tenjin tracking-transparency unity-ads unityads uxcam
  vungle
`
  .trim()
  .split(/\s+/);

/** `FirebaseAnalytics` and `@firebase/analytics` both become `-firebase-analytics-`. */
const wordsOf = (name: string) =>
  `-${name.replace(/([a-z])([A-Z])/g, '$1-$2')}-`.toLowerCase().replace(/[^a-z0-9]+/g, '-');

const TRACKERS = NAMES.map(wordsOf);

export const isTracker = (name: string) =>
  name === 'expo-updates' ||
  [name, name.toLowerCase()]
    .map(wordsOf)
    .some((words) => TRACKERS.some((tracker) => words.includes(tracker)));
