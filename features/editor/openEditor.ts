// One visit to the editor: where its draft comes from, how it is kept, and where it goes.
import { createStore } from 'zustand';

import { notify } from '@/components/Toast';
import { returnToGrid } from '@/features/navigation/returnToGrid';
import { choosePhotos, chooseWithOriginals } from '@/features/photos/choosePhotos';
import type { PhotoFiles } from '@/lib/canvas/composition';
import { partsOfPosts } from '@/lib/plan/draft';
import { isSame } from '@/lib/plan/isSame';
import { hashesIn } from '@/lib/plan/queries';
import { activeProfile } from '@/lib/storage/activeProfile';
import { releaseMedia } from '@/lib/storage/cleanUp';

import { findDraft, profileOfDraft, removeDraft, storeDraft } from './drafts/storedDrafts';
import { createHistory } from './history';
import { sayWhatIsCropped } from './reshaping';
import { saveDraft } from './saving/saveDraft';
import { openingOn, type Selection } from './selection';
import { basisOf, firstDraft, postIdsFor, sourcesOf } from './sources';
import { type WayName, WAYS } from './ways';

export type Editor = ReturnType<typeof openEditor>;

/** Throws if a newer release made the post's picture. */
export function openEditor(way: WayName, params: { post?: string; combine?: string }) {
  const postIds = postIdsFor(way, params);
  const sources = () => sourcesOf(way, postIds);
  const home = {
    way,
    postIds,
    profileId: profileOfDraft({ way, postIds, profileId: activeProfile().id }),
  };

  const opened = sources();
  const restored = findDraft(home);
  const history = createHistory(firstDraft(way, opened), restored?.draft);
  const selection = createStore<Selection>(() => ({
    ...openingOn(history.get().parts[0]),
    tool: WAYS[way].tool,
    isForAll: way === 'frame',
  }));
  /** The pictures that the draft was made from. */
  let basis = restored?.basis ?? basisOf(opened);
  let state: 'new' | 'open' | 'saving' | 'closed' = 'new';
  /** The hashes of every file that this visit has had a use for. */
  const held = hashesIn(history.get());
  const hold = (value: unknown) => hashesIn(value).forEach((hash) => held.add(hash));
  const hasChanges = () => !isSame(history.get(), history.untouched());

  function keepDraft() {
    if (state === 'closed') return;
    if (hasChanges()) return storeDraft({ ...home, draft: history.get(), basis });
    removeDraft(home);
  }

  function close(fate: 'keep' | 'discard') {
    if (state === 'closed') return;
    state = 'closed';
    if (fate === 'discard') hold(removeDraft(home));
    void releaseMedia([...held]);
  }

  function greet() {
    const startAfresh = { label: 'Start afresh', onPress: () => history.change(history.untouched) };
    if (restored) return notify('Draft restored.', startAfresh);
    if (postIds.length > 1) sayWhatIsCropped(history, partsOfPosts(opened));
  }

  const editor = {
    ...home,
    history,
    selection,
    sources,
    hold,
    hasChanges,
    close,
    /** It calls off a swap. Another part's layers have the same ids, and are not meant. */
    select: (next: Partial<Selection>) =>
      selection.setState(({ key, layerId }) => ({
        isSwapping: false,
        layerId: (next.key ?? key) === key ? layerId : undefined,
        ...next,
      })),
    /** Whether leaving now would walk away from changes that nobody has decided about. */
    mustAsk: () => state !== 'closed' && hasChanges(),
    /** Another editor or another phone has changed a picture that Save would replace. */
    isBehind: () => Object.entries(basisOf(sources())).some(([id, key]) => basis[id] !== key),
    /** Stores each change, until the function that it returns is called. */
    start: () => history.steps.subscribe(keepDraft),
    /** On coming into view: a second copy of the screen may have left a newer draft. */
    resume() {
      if (state === 'new') greet();
      if (state === 'new') state = 'open';
      const stored = findDraft(home);
      if (!stored || isSame(stored.draft, history.get())) return;
      basis = stored.basis;
      hold(stored);
      history.startAt(stored.draft);
    },
    async pick(most: number, withOriginals: boolean): Promise<PhotoFiles[]> {
      const picked = withOriginals
        ? await chooseWithOriginals(most)
        : (await choosePhotos(most)).map((media) => ({ media }));
      hold(picked);
      return picked;
    },
    async save(): Promise<void> {
      if (state === 'saving' || state === 'closed') return;
      state = 'saving';
      try {
        // The post and the end of its draft share one write, so a crash leaves exactly one of them.
        await saveDraft(editor, () => {
          close('discard');
          returnToGrid();
        });
      } finally {
        if (state === 'saving') state = 'open';
      }
    },
  };
  return editor;
}
