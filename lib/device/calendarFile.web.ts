import { download } from './browserFiles';
import type { Reminder } from './reminderTypes';

const MINUTE_MS = 60_000;
const EVENT_MS = 15 * MINUTE_MS;

export async function saveCalendarFile(reminders: readonly Reminder[]) {
  const { default: calendar, ICalAlarmType } = await import('ical-generator');
  const file = calendar({
    name: 'Feed Planner',
    prodId: { company: 'Feed Planner', product: 'Feed Planner' },
    events: reminders.map(({ postId, at, title, body }) => ({
      // With the same id and a higher sequence, a later file moves the event instead of doubling it.
      id: `${postId}@feed-planner`,
      sequence: Math.floor(Date.now() / MINUTE_MS),
      start: new Date(at),
      end: new Date(at + EVENT_MS),
      summary: title,
      description: body,
      url: new URL(`/post?id=${encodeURIComponent(postId)}`, location.origin).href,
      alarms: [{ type: ICalAlarmType.display, trigger: new Date(at) }],
    })),
  });
  download('feed-planner.ics', new Blob([file.toString()], { type: 'text/calendar' }));
}
