// The one way from a draft to the plan.
import { ask, askToConfirm } from '@/components/dialogs';
import type { Post, PostStatus } from '@/lib/plan/records';

import type { Editor } from '../openEditor';
import { isFitToSave } from './checks';
import { drawParts } from './drawParts';
import { storePosts } from './storePosts';

const agreesToReplace = () =>
  askToConfirm({
    title: 'Replace the newer picture?',
    message: 'This post has been edited since you began these changes.',
    action: 'Replace and save',
    danger: true,
  });

async function statusFor(posts: Post[]): Promise<PostStatus | undefined> {
  const status = posts[0]?.status ?? 'planned';
  if (posts.every((post) => post.status === status)) return status;
  return ask({
    title: 'Is the carousel planned or posted?',
    message: 'It combines posts of both kinds.',
    choices: [
      { label: 'Planned', value: 'planned' },
      { label: 'Posted', value: 'posted', kind: 'secondary' },
      { label: 'Cancel', value: undefined, kind: 'quiet' },
    ],
  });
}

/** Calls `onStored` in the same write as the posts, unless the person backs out or it fails. */
export async function saveDraft(editor: Editor, onStored: () => void) {
  const { history, postIds } = editor;
  // A post that gave none of the slides that are left stays as it is.
  const isUsed = ({ id }: Post) =>
    postIds.length === 1 || history.get().parts.some(({ from }) => from.includes(id));
  const replaced = () => editor.sources().filter(isUsed);

  if (!(await isFitToSave(editor))) return;
  if (editor.isBehind() && !(await agreesToReplace())) return;
  const status = postIds.length > 1 ? await statusFor(replaced()) : 'planned';
  const parts = status && (await drawParts(editor, history.get().parts));
  if (!status || !parts) return;
  storePosts(parts, {
    ...editor,
    status,
    replaced: replaced(),
    isSeparate: history.get().isSeparate,
  });
  onStored();
}
