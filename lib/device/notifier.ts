// Local notifications only: nothing here registers for push.
import { isEqual } from 'es-toolkit';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';

import { withSystemScreen } from './appActivity';
import type { Notifier, Reminder, TappedReminder } from './reminderTypes';

/** iOS keeps 64 and drops the rest without a word. */
const MOST_WAITING = 60;
const CHANNEL = { id: 'reminders', name: 'Posting reminders', sound: 'default' };

const inTurn = pLimit(1);
/** What this launch has handed over. Android forgets its alarms when the app is force-stopped. */
const handedOver = new Map<string, Reminder>();

async function handOver(reminder: Reminder) {
  const { postId, at, title, body } = reminder;
  await notifee.createTriggerNotification(
    {
      id: postId,
      title,
      body,
      data: { at: String(at) },
      ios: { sound: 'default' },
      android: { channelId: CHANNEL.id, smallIcon: 'reminder' },
    },
    // Not exact, which would need a permission of its own. Android may then be late.
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
  handedOver.set(postId, reminder);
}

async function replaceAll(soonestFirst: readonly Reminder[]) {
  const wanted = soonestFirst.slice(0, MOST_WAITING);
  const waiting = await notifee.getTriggerNotificationIds();
  const stale = waiting.filter((id) => !wanted.some(({ postId }) => postId === id));
  if (stale.length > 0) await notifee.cancelTriggerNotifications(stale);
  const changed = wanted.filter(
    (each) => !waiting.includes(each.postId) || !isEqual(handedOver.get(each.postId), each),
  );
  if (changed.length > 0) await notifee.createChannel(CHANNEL);
  // The library refuses a time that has passed meanwhile.
  for (const reminder of changed) if (reminder.at > Date.now()) await handOver(reminder);
}

let tapListener: ((tapped: TappedReminder) => void) | undefined;
let unheardTap: TappedReminder | undefined;

function reportTap({ id, data }: Notification = {}) {
  if (!id) return;
  const tapped = { postId: id, at: Number(data?.at) };
  if (tapListener) tapListener(tapped);
  else unheardTap = tapped;
}

async function hear({ type, detail }: Event) {
  if (type === EventType.PRESS) reportTap(detail.notification);
}

async function hearLaunch() {
  reportTap((await notifee.getInitialNotification())?.notification);
}

// Android can deliver an event before any screen exists, so the app's entry loads this module.
notifee.onBackgroundEvent(hear);

async function isAllowed() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL.id))
  );
}

export const notifier: Notifier | undefined = {
  isAllowed,
  async askPermission() {
    await withSystemScreen(() => notifee.requestPermission({ badge: false, carPlay: false }));
    return isAllowed();
  },
  replaceAll: (reminders) => inTurn(replaceAll, reminders),
  onTap(listener) {
    tapListener = listener;
    if (unheardTap) listener(unheardTap);
    unheardTap = undefined;
    const stop = notifee.onForegroundEvent(hear);
    // On iOS the tap that launched the app arrives as an event.
    // If Android can't say, the app still opens, on the Grid.
    if (Platform.OS === 'android') hearLaunch().catch(() => undefined);
    return () => {
      tapListener = undefined;
      stop();
    };
  },
};
