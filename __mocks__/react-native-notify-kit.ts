// The library's own JavaScript, with its checks, runs over a stand-in for its native module.
const { NativeModules, Platform } = require('react-native');

const IOS_LIMIT = 64;

const notifications = {
  /** Undefined until the person has answered. */
  isAllowed: undefined,
  willAllow: true,
  timesAsked: 0,
  waiting: new Map(),
  launchedBy: null,
  reset() {
    Object.assign(this, { isAllowed: undefined, willAllow: true, timesAsked: 0, launchedBy: null });
    this.waiting.clear();
  },
};

const unanswered = Platform.OS === 'ios' ? -1 : 0;
const settings = async () => ({
  authorizationStatus: Number(notifications.isAllowed ?? unanswered),
});
const cancel = async (ids) => ids.forEach((id) => notifications.waiting.delete(id));

NativeModules.NotifeeApiModule = {
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  addListener() {},
  removeListeners() {},
  getNotificationSettings: settings,
  requestPermission() {
    notifications.timesAsked++;
    notifications.isAllowed ??= notifications.willAllow;
    return settings();
  },
  isChannelBlocked: async () => false,
  createChannel: async () => undefined,
  async createTriggerNotification(notification, trigger) {
    const { waiting, isAllowed } = notifications;
    if (Platform.OS === 'ios') {
      if (!isAllowed) throw new Error('Notifications are not allowed for this application');
      if (waiting.size >= IOS_LIMIT && !waiting.has(notification.id)) return;
    }
    waiting.set(notification.id, { notification, trigger });
  },
  getTriggerNotificationIds: async () => [...notifications.waiting.keys()],
  cancelTriggerNotificationsWithIds: cancel,
  cancelAllNotificationsWithIds: cancel,
  getInitialNotification: async () =>
    notifications.launchedBy && { notification: notifications.launchedBy },
};

module.exports = {
  __esModule: true,
  ...jest.requireActual('react-native-notify-kit'),
  notifications,
};
