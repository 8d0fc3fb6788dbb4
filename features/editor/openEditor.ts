// One visit to an editor: where its value comes from, how it is kept, and where it goes.
import type { ZodType } from 'zod';

import { askToConfirm, tell } from '@/components/dialogs';
import { goBack } from '@/components/Header';
import { notify } from '@/components/Toast';
import { MAX_SLIDES } from '@/constants/instagram';
import { returnToGrid } from '@/features/navigation/returnToGrid';
import type { Part, Ratio } from '@/lib/canvas/composition';
import type { Post } from '@/lib/plan/records';
import { activeProfile } from '@/lib/storage/activeProfile';
import { releaseMedia } from '@/lib/storage/cleanUp';
import { currentPlan } from '@/lib/storage/planStore';

import { createDraft, isSame, type RootDraft } from './draft';
import { pictureKeyOf, type Piece, requireSlideRoom } from './pieces';
import { agreesToDrop, type Destination, renderPosts, storePosts } from './savePosts';
import { findSlideRequest, requestSlide, type SlideSource } from './slideRequests';
import { type EditorRoute, findDraft, removeDrafts, storeDraft } from './storedDrafts';

export interface EditorKind<Value> {
  route: EditorRoute;
  schema: ZodType<Value>;
  /** `parts` is empty for a new post. `ratio` is that of the carousel whose slide this is. */
  open: (source: { parts: Part[]; ratio?: Ratio }) => Value;
  /** The pieces of each post to save. Throws to refuse; undefined if the person backs out. */
  compose: (value: Value, parts: Part[]) => Piece[][] | undefined | Promise<Piece[][] | undefined>;
  /** The posts to open on, in the place of the one that the route names. */
  sources?: () => Post[];
  /** Carries over to a value what has since happened to the posts that it was made from. */
  catchUp?: (value: Value, before: Value, now: Value) => Value;
  changes?: Destination['changes'];
}

export interface Editor<Value> {
  draft: RootDraft<Value>;
  profileId: string;
  /** Set while this edits one slide of a carousel. */
  fixedRatio?: Ratio;
  /** The most slides that Save takes: fewer for one place in a carousel. */
  mostSlides: number;
  /** A slide's editor that was reloaded without its carousel. */
  isOrphan: boolean;
  hasChanges: () => boolean;
  /** Whether leaving now would walk away from changes that nobody has decided about. */
  mustAsk: () => boolean;
  /** Stores each change, until the function that it returns is called. */
  start: () => () => void;
  /** On coming into view: a second copy of the screen may have left a newer draft. */
  resume: () => void;
  save: () => Promise<void>;
  close: (draft: 'keep' | 'discard') => void;
  /** Opens another editor on one slide, or a new one. Resolves to what that editor saved. */
  editPart: (route: EditorRoute, source: SlideSource) => Promise<Part[] | undefined>;
}

const agreesToReplace = () =>
  askToConfirm({
    title: 'Replace the newer picture?',
    message: 'This post has been edited since you began these changes.',
    action: 'Replace and save',
    danger: true,
  });

export function openEditor<Value>(
  kind: EditorKind<Value>,
  params: Record<string, string>,
): Editor<Value> {
  const request = findSlideRequest(params.part);
  const sources = kind.sources ?? (() => [currentPlan().post.get(params.post ?? '') ?? []].flat());
  const partsNow = () => (request?.part ? [request.part] : sources().flatMap((post) => post.parts));
  const profileId = sources()[0]?.profileId ?? activeProfile().id;
  const home = request?.home ?? { route: kind.route, params, profileId };
  const slide = request ? `${kind.route}/${request.part?.slides[0].sha256 ?? 'new'}` : '';
  const open = (parts: Part[]) => kind.open({ parts, ratio: request?.ratio });

  const opened = partsNow();
  const initial = open(opened);
  const draft = createDraft(initial);
  /** Whatever has named a file during this visit. */
  const held = request?.held ?? [];
  const hasChanges = () => !isSame(draft.get(), initial);
  let state: 'open' | 'saving' | 'closed' = 'open';
  /** The pictures that the value was made from. */
  let basis = opened;

  /** Work on a post that is gone is saved as a new one, and replaces nothing. */
  const isBehind = () =>
    partsNow().length > 0 && !isSame(basis.map(pictureKeyOf), partsNow().map(pictureKeyOf));

  function caughtUp(value: Value) {
    if (!kind.catchUp || !isBehind()) return value;
    const before = open(basis);
    basis = partsNow();
    return kind.catchUp(value, before, open(basis));
  }

  /** Takes up the stored draft, and returns what to say about it. */
  function restore() {
    const stored = findDraft(home, slide);
    if (!stored || stored.value === draft.getSettled()) return undefined;
    held.push(stored);
    const { success, data } = kind.schema.safeParse(stored.value);
    if (!success) return 'Your earlier draft couldn’t be read.';
    if (isSame(data, draft.get())) return undefined;
    const mayBeBehind = sources().some(({ updatedAt }) => updatedAt > stored.savedAt);
    basis = stored.basis ?? (mayBeBehind ? [] : opened);
    draft.change(() => caughtUp(data));
    return 'Draft restored. Undo starts afresh.';
  }
  let news = restore();

  function keepDraft() {
    if (state === 'closed') return;
    held.push(draft.getSettled());
    if (hasChanges()) return storeDraft({ home, slide, value: draft.getSettled(), basis });
    basis = opened;
    removeDrafts(home, slide);
  }

  function close(fate: 'keep' | 'discard') {
    if (state === 'closed') return;
    state = 'closed';
    if (fate === 'discard') held.push(removeDrafts(home, request && slide));
    if (request) request.answer();
    else void releaseMedia(held);
  }

  /** Another editor or another phone may have changed the posts that Save would replace. */
  async function mayOverwrite() {
    if (!isBehind()) return true;
    if (!kind.catchUp) return agreesToReplace();
    draft.change(caughtUp);
    await tell('The slides have changed', 'Newer edits were brought in. Check them, then save.');
    return false;
  }

  async function renderAndStore() {
    draft.settle();
    const pieces = await kind.compose(draft.get(), opened);
    if (!pieces) return;
    if (request) requireSlideRoom(pieces.flat(), request.mostSlides);
    if (!(await mayOverwrite()) || !(await agreesToDrop(basis, [open(basis), pieces]))) return;
    const posts = await renderPosts(pieces, (part) => held.push(part));
    if (!posts) return;
    // The post and the end of its draft share one write, so a crash leaves exactly one of them.
    if (request) request.answer(posts.flat());
    else storePosts(posts, { profileId, postId: params.post, changes: kind.changes });
    close('discard');
    if (request) goBack();
    else returnToGrid();
  }

  return {
    draft,
    profileId,
    fixedRatio: request?.ratio,
    mostSlides: request?.mostSlides ?? MAX_SLIDES,
    isOrphan: params.part !== undefined && !request,
    hasChanges,
    mustAsk: () => state !== 'closed' && hasChanges(),
    close,
    start: () => draft.onSettled(keepDraft),
    resume() {
      news ??= restore();
      if (!news) return;
      notify(news);
      news = undefined;
      if (hasChanges()) keepDraft();
    },
    async save() {
      if (state !== 'open') return;
      state = 'saving';
      try {
        await renderAndStore();
      } finally {
        if (state === 'saving') state = 'open';
      }
    },
    editPart: (route, source) => requestSlide(route, { ...source, home, held }),
  };
}
