import type { Reminder, TappedReminder } from '@/lib/device/reminderTypes';
import { dayAt, instantOf } from '@/lib/plan/days';
import type { Plan } from '@/lib/plan/plan';
import { scheduleOf, wholeScheduleOf } from '@/lib/plan/schedule';

/**
 * One for each date still to come, soonest first. None quotes its caption: it shows on a locked
 * screen, and a day missed while the app is closed makes another post due.
 */
export const remindersOf = (plan: Plan, now: number): Reminder[] =>
  wholeScheduleOf(plan, dayAt(now))
    .map(({ post, day, time }) => ({
      postId: post.id,
      at: instantOf(day, time),
      title: `Time to post on @${plan.profile.get(post.profileId)?.handle}`,
      body: 'Open today’s post to get it ready.',
    }))
    .filter(({ at }) => at > now);

/** The post that a reminder was set for, unless another has taken over its day since. */
export function postDueFor({ postId, at }: TappedReminder, plan: Plan, now: number) {
  const post = plan.post.get(postId);
  if (!post || post.fixedDate) return post;
  const schedule = scheduleOf(plan, post.profileId, dayAt(Math.min(at, now)));
  return schedule.find(({ day }) => day === dayAt(at))?.post ?? post;
}
