// Where drawn parts go in the plan, and the usage events that a new post reports.
import { reportUsage } from '@/lib/backend/usageEvents';
import type { Composition } from '@/lib/canvas/composition';
import { familyOf, requireComposition } from '@/lib/canvas/layouts';
import { cellsOf } from '@/lib/canvas/placement';
import { newId } from '@/lib/device/crypto';
import { cutIntoTiles, replaceBanner } from '@/lib/plan/bannerEdits';
import { bannerOf } from '@/lib/plan/blocks';
import { combinePosts } from '@/lib/plan/carouselEdits';
import { isWholePhotoSlide } from '@/lib/plan/draft';
import { isSame } from '@/lib/plan/isSame';
import type { Plan } from '@/lib/plan/plan';
import { addPosts, type NewPost, updatePost } from '@/lib/plan/postEdits';
import { typeOf } from '@/lib/plan/queries';
import type { Post, PostStatus } from '@/lib/plan/records';
import { newPost } from '@/lib/storage/newPost';
import { commit, currentPlan } from '@/lib/storage/planStore';
import { EVENT_ARGUMENTS, eventNameSchema } from '@/protocol/events';

interface Destination {
  profileId: string;
  /** The posts whose pictures these take the place of. One that is gone comes back as a new post. */
  replaced: Post[];
  status: PostStatus;
  isSeparate?: boolean;
}

/** The list of events knows only the six even layouts. */
function nearestOfTheSix(grid: Composition) {
  const { length } = cellsOf(grid);
  const names = EVENT_ARGUMENTS.grid_post_created;
  return (
    names.find((name) => name === grid.layout) ??
    names.find((name) => parseInt(name, 10) >= length) ??
    '9'
  );
}

function reportCreated(post: NewPost) {
  reportUsage(`post_created(${typeOf(post)})`);
  const [part, ...others] = post.parts.filter((each) => !isWholePhotoSlide(each));
  if (!part || others.length > 0) return;
  const { composition, slides } = part;
  const family = familyOf(composition);
  if (family === 'grid')
    reportUsage(`grid_post_created(${nearestOfTheSix(requireComposition(composition))})`);
  if (family === 'slice') reportUsage(eventNameSchema.parse(`carousel_sliced(${slides.length})`));
}

export function storePosts(
  parts: Post['parts'],
  { replaced, status, isSeparate, ...to }: Destination,
) {
  const [edited] = replaced;
  const profileId = edited?.profileId ?? to.profileId;
  const isBanner = familyOf(parts[0].composition) === 'banner';
  const singles = isBanner
    ? cutIntoTiles(parts[0], (edited && bannerOf(edited)?.id) ?? newId())
    : parts;
  const groups = isBanner || isSeparate ? singles.map((part): Post['parts'] => [part]) : [parts];
  const posts = groups.map((own) => newPost({ profileId, status, parts: own }));

  function changes(plan: Plan) {
    const [first, ...others] = posts;
    if (!edited || !first) return addPosts(plan, posts);
    if (isBanner) return replaceBanner(plan, replaced, posts);
    if (replaced.length > 1)
      return combinePosts(
        plan,
        replaced.map(({ id }) => id),
        first,
      );
    // Stamping the same pictures anew would beat a real edit on another phone.
    const update = isSame(edited.parts, first.parts)
      ? []
      : updatePost(plan, edited.id, { parts: first.parts });
    return [...update, ...addPosts(plan, others, edited.id)];
  }

  void commit(edited ? 'edit' : 'new post', changes);
  posts.filter(({ id }) => currentPlan().post.has(id)).forEach(reportCreated);
}
