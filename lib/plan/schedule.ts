// The order is the schedule. Dates are worked out from it, and never stored.
import { difference, sortBy } from 'es-toolkit';

import { bannerOf, type Block } from './blocks';
import { addDays, type Day, instantOf, weekdayAfter, weekdayOf } from './days';
import { type Feed, feedOf } from './feed';
import type { Plan } from './plan';
import { cachedBy, profilesOf } from './queries';
import type { Post, Rhythm } from './records';

export const USUAL_TIME = '18:00';

/** What goes out on one occasion: a post, or a banner, which would shear if it came in pieces. */
export interface Turn {
  /** The first of them to post. */
  post: Post;
  /** In grid order. */
  posts: Block;
  day: Day;
  time: string;
  isFixed: boolean;
}

/** The planned posts of each block, in posting order. */
function blocksInTurn({ queue }: Feed) {
  const turns = new Map<string, Block>();
  for (const post of queue) {
    const id = bannerOf(post)?.id ?? post.id;
    turns.set(id, [post, ...(turns.get(id) ?? [])]);
  }
  return [...turns.values()];
}

const fixedDayOf = (posts: Block) => posts.find(({ fixedDate }) => fixedDate)?.fixedDate;

function* freeDays(weekdays: readonly number[], from: Day, taken: ReadonlySet<Day | undefined>) {
  if (weekdays.length === 0) return;
  const first = weekdayOf(from);
  for (let ahead = 0; ; ahead++) {
    const day = weekdays.includes(weekdayAfter(first, ahead)) && addDays(from, ahead);
    if (day && !taken.has(day)) yield day;
  }
}

/**
 * The turns that have a date, in posting order. They take the rhythm's days from today on, but for
 * those that a fixed post holds, and today once something has been posted.
 */
export function scheduleFor(feed: Feed, rhythm: Rhythm | undefined, today: Day) {
  const { weekdays = [], time = USUAL_TIME } = rhythm ?? {};
  const blocks = blocksInTurn(feed);
  const underway = new Set(feed.underway.flat());
  const tomorrow = addDays(today, 1);
  const [start, end] = [instantOf(today, '00:00'), instantOf(tomorrow, '00:00')];
  const isTodayDone = feed.tiles.some(
    ({ status, postedAt = 0 }) => status === 'posted' && postedAt >= start && postedAt < end,
  );
  // A banner that is partly posted is finished today, and uses up no later day.
  const ownDayOf = (posts: Block) =>
    fixedDayOf(posts) ?? (rhythm && underway.has(posts[0]) ? today : undefined);
  const days = freeDays(weekdays, isTodayDone ? tomorrow : today, new Set(blocks.map(ownDayOf)));
  return blocks.flatMap((posts): Turn[] => {
    const day = ownDayOf(posts) ?? days.next().value;
    const post = posts.at(-1) ?? posts[0];
    return day ? [{ post, posts, day, time, isFixed: !!fixedDayOf(posts) }] : [];
  });
}

const latest = new WeakMap<Feed, { rhythm?: Rhythm; today: Day; turns: readonly Turn[] }>();

/** Every tile asks, so it is worked out once for each change. */
export function scheduleOf(plan: Plan, profileId: string, today: Day) {
  const feed = feedOf(plan, profileId);
  const rhythm = plan.profile.get(profileId)?.rhythm;
  let known = latest.get(feed);
  if (!known || known.rhythm !== rhythm || known.today !== today) {
    latest.set(feed, (known = { rhythm, today, turns: scheduleFor(feed, rhythm, today) }));
  }
  return known.turns;
}

const turnsByPost = cachedBy(
  (turns: readonly Turn[]) =>
    new Map(turns.flatMap((turn) => turn.posts.map(({ id }) => [id, turn] as const))),
);

export const turnOf = (plan: Plan, { id, profileId }: Post, today: Day) =>
  turnsByPost(scheduleOf(plan, profileId, today)).get(id);

/** The turns of every profile, soonest first. */
export const wholeScheduleOf = (plan: Plan, today: Day) =>
  sortBy(
    profilesOf(plan).flatMap(({ id }) => scheduleOf(plan, id, today)),
    ['day', 'time'],
  );

/** Sorts the turns that can move into those whose place agrees with their date, and the others. */
export function checkPlaces(plan: Plan, profileId: string, today: Day) {
  const underway = new Set(feedOf(plan, profileId).underway.flat());
  const turns = scheduleOf(plan, profileId, today).filter(({ post }) => !underway.has(post));
  const clashingWith = (counts: (other: Turn) => boolean) =>
    turns.filter(
      ({ day, isFixed }, at) =>
        isFixed &&
        turns.some(
          (other, index) => counts(other) && (index < at ? other.day > day : other.day < day),
        ),
    );
  // One that is out of step with the rhythm casts no blame on the fixed posts that it passes.
  const outOfStep = new Set(clashingWith(({ isFixed }) => !isFixed));
  const misplaced = clashingWith((other) => !outOfStep.has(other));
  return { misplaced, inPlace: difference(turns, misplaced) };
}
