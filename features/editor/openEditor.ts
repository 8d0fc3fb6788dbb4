// One visit to an editor: where its value comes from, how it is kept, and where it goes.
import { type Href, router } from 'expo-router';
import type { ZodType } from 'zod';

import { goBack } from '@/components/Header';
import { showToast } from '@/components/Toast';
import { returnToGrid } from '@/features/navigation/returnToGrid';
import { newId } from '@/lib/device/crypto';
import type { Part, Ratio } from '@/lib/plan/composition';
import type { Post } from '@/lib/plan/records';
import { activeProfile } from '@/lib/storage/activeProfile';
import { releaseMedia } from '@/lib/storage/cleanUp';
import { currentPlan } from '@/lib/storage/planStore';

import { createDraft, isSame, type RootDraft } from './draft';
import { agreesToDrop, type Destination, type Piece, renderPosts, storePosts } from './savePosts';
import {
  type DraftHome,
  type EditorRoute,
  findDraft,
  removeDrafts,
  storeDraft,
} from './storedDrafts';

export interface EditorKind<Value> {
  route: EditorRoute;
  schema: ZodType<Value>;
  /** `parts` is empty for a new post. `ratio` is that of the carousel whose slide this is. */
  open: (source: { parts: Part[]; ratio?: Ratio }) => Value;
  /** The pieces of each post to save. Throws to refuse; undefined if the person backs out. */
  compose: (value: Value, parts: Part[]) => Piece[][] | undefined | Promise<Piece[][] | undefined>;
  changes?: Destination['changes'];
}

export interface Editor<Value> {
  draft: RootDraft<Value>;
  /** The post being edited again, or changed to this type. */
  post?: Post;
  profileId: string;
  /** Set while this edits one slide of a carousel. */
  fixedRatio?: Ratio;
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
  editPart: (
    route: EditorRoute,
    source: { part?: Part; ratio: Ratio },
  ) => Promise<Part[] | undefined>;
}

interface PartRequest {
  home: DraftHome;
  part?: Part;
  ratio: Ratio;
  /** The carousel's editor releases these in the end, since its undo steps may need them. */
  held: unknown[];
  answer: (parts?: Part[]) => void;
}

const partRequests = new Map<string, PartRequest>();

export function openEditor<Value>(
  kind: EditorKind<Value>,
  params: Record<string, string>,
): Editor<Value> {
  const request = partRequests.get(params.part ?? '');
  const post = currentPlan().post.get(params.post ?? '');
  const profileId = post?.profileId ?? activeProfile().id;
  const home = request?.home ?? { route: kind.route, params, profileId };
  const slide = request ? `${kind.route}/${request.part?.slides[0].sha256 ?? 'new'}` : '';
  const parts = request?.part ? [request.part] : (post?.parts ?? []);

  const initial = kind.open({ parts, ratio: request?.ratio });
  const draft = createDraft(initial);
  /** Whatever has named a file during this visit. */
  const held = request?.held ?? [];
  const hasChanges = () => !isSame(draft.get(), initial);
  let state: 'open' | 'saving' | 'closed' = 'open';
  /** What the person began from. The post's photos that it lacks would be dropped unseen. */
  let basis = initial;

  /** Takes up the stored draft, and returns what to say about it. */
  function restore() {
    const stored = findDraft(home, slide);
    if (!stored || stored.value === draft.get()) return undefined;
    held.push(stored);
    const { success, data } = kind.schema.safeParse(stored.value);
    if (!success) return 'Your earlier draft couldn’t be read.';
    if (isSame(data, draft.get())) return undefined;
    if (post && post.updatedAt > stored.savedAt) basis = data;
    draft.change(() => data);
    return 'Draft restored. Undo starts afresh.';
  }
  let news = restore();

  function keepDraft() {
    if (state === 'closed') return;
    held.push(draft.getSettled());
    if (hasChanges()) storeDraft(home, slide, draft.getSettled());
    else removeDrafts(home, slide);
  }

  function close(fate: 'keep' | 'discard') {
    if (state === 'closed') return;
    state = 'closed';
    if (fate === 'discard') held.push(removeDrafts(home, request && slide));
    if (request) request.answer();
    else void releaseMedia(held);
  }

  async function renderAndStore() {
    draft.settle();
    const pieces = await kind.compose(draft.get(), parts);
    if (!pieces || !(await agreesToDrop(parts, [basis, pieces]))) return;
    const posts = await renderPosts(pieces, (part) => held.push(part));
    if (!posts) return;
    // The post and the end of its draft share one write, so a crash leaves exactly one of them.
    if (request) request.answer(posts.flat());
    else storePosts(posts, { profileId, postId: post?.id, changes: kind.changes });
    close('discard');
    if (request) goBack();
    else returnToGrid();
  }

  return {
    draft,
    post,
    profileId,
    fixedRatio: request?.ratio,
    isOrphan: params.part !== undefined && !request,
    hasChanges,
    mustAsk: () => state !== 'closed' && hasChanges(),
    close,
    start: () => draft.onSettled(keepDraft),
    resume() {
      news ??= restore();
      if (news) showToast(news);
      news = undefined;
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
    editPart: (route, source) =>
      new Promise((resolve) => {
        const part = newId();
        function answer(saved?: Part[]) {
          partRequests.delete(part);
          resolve(saved);
        }
        partRequests.set(part, { ...source, home, held, answer });
        router.push({ pathname: route, params: { part } } as Href);
      }),
  };
}
