import type { Media } from '@/lib/canvas/composition';
import { feedOf } from '@/lib/plan/feed';
import type { Plan } from '@/lib/plan/plan';
import { profilesOf, slidesOf } from '@/lib/plan/queries';
import type { Manifest } from '@/protocol/desktop';

import type { DesktopPairing } from './pairings';

export const sharedProfiles = (plan: Plan, { sharedProfileIds }: DesktopPairing) =>
  profilesOf(plan).filter(({ id }) => sharedProfileIds.includes(id));

/** All that the server learns of a plan, field by field. */
export const manifestOf = (plan: Plan, pairing: DesktopPairing): Manifest => ({
  profiles: sharedProfiles(plan, pairing).map(({ id, handle }) => ({
    id,
    handle,
    posts: feedOf(plan, id).tiles.map((post) => ({
      id: post.id,
      status: post.status,
      slides: slidesOf(post).map(({ sha256 }) => sha256),
    })),
  })),
});

/** Each shared slide once, those of planned posts first. */
export function sharedSlides(plan: Plan, pairing: DesktopPairing): Media[] {
  const posts = sharedProfiles(plan, pairing).flatMap(({ id }) => feedOf(plan, id).tiles);
  const slides = (['planned', 'posted'] as const)
    .flatMap((section) => posts.filter(({ status }) => status === section))
    .flatMap(slidesOf);
  return [...new Map(slides.map((slide) => [slide.sha256, slide])).values()];
}
