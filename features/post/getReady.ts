// Posting day. The app readies a post and opens Instagram; the person posts it.
import { z } from 'zod';

import { ask, showError } from '@/components/dialogs';
import { reviewCaption } from '@/features/captions/captionText';
import { copyText } from '@/lib/device/clipboard';
import { openInstagram } from '@/lib/device/instagram';
import type { Post } from '@/lib/plan/records';
import { localRecord } from '@/lib/storage/localRecord';
import { currentPlan } from '@/lib/storage/planStore';

import { addSlidesToPhotos, changeStatus, savedWords } from './postActions';

/** Stored, because a phone often closes the app while Instagram is in front. */
const postInInstagram = localRecord('local:posting', z.string().nullable(), null);
let isAsking = false;

const OPEN = { label: 'Open Instagram', value: 'open' } as const;
const MARK = { label: 'Mark posted', value: 'mark' } as const;
const COPY = { label: 'Copy first comment', value: 'copy', kind: 'secondary' } as const;
const LATER = { label: 'Not yet', value: 'later', kind: 'quiet' } as const;

/** Another phone may have marked or deleted it meanwhile. */
function stillPlanned(id: string) {
  const post = currentPlan().post.get(id);
  return post?.status === 'planned' ? post : undefined;
}

async function markPosted(id: string) {
  const post = stillPlanned(id);
  if (post) await changeStatus(post, 'posted');
}

async function offerMarking(id: string) {
  const post = stillPlanned(id);
  if (!post) return;
  const comment = post.firstComment?.trim() && post.firstComment;
  const handle = currentPlan().profile.get(post.profileId)?.handle;
  const question = { title: `Is it posted on @${handle}?` };
  for (;;) {
    const answer = await ask({ ...question, choices: [MARK, ...(comment ? [COPY] : []), LATER] });
    if (answer === 'mark') return markPosted(id);
    if (answer !== 'copy' || !comment) return;
    await copyText(comment);
    const next = await ask({
      title: 'First comment copied',
      message: 'Paste it under your post.',
      choices: [OPEN, { ...MARK, kind: 'secondary' }, LATER],
    });
    if (next === 'mark') return markPosted(id);
    if (next !== 'open') return;
    await openInstagram();
  }
}

/** The question waits on screen for the person's return. */
async function awaitReturn(id: string) {
  isAsking = true;
  try {
    await offerMarking(id);
  } finally {
    isAsking = false;
    void postInInstagram.set(null);
  }
}

/** Resolves to what the person should know about the caption. */
async function copyCaption(caption: string) {
  if (caption.trim() === '') return 'This post has no caption.';
  const { problem, hint } = reviewCaption(caption);
  return copyText(caption).then(
    () => ['The caption is copied.', problem, hint].filter(Boolean).join(' '),
    () => 'The caption couldn’t be copied. Open the post to copy it.',
  );
}

export async function getReady(post: Post) {
  // A browser lets the clipboard be written only straight after a tap.
  const copied = copyCaption(post.caption);
  if (!(await addSlidesToPhotos(post))) return;
  const answer = await ask({
    title: savedWords(post),
    message: `${await copied} Post it in Instagram, then mark it here.`,
    choices: [OPEN, { ...MARK, kind: 'secondary' }, LATER],
  });
  if (answer === 'mark') await markPosted(post.id);
  if (answer !== 'open') return;
  void postInInstagram.set(post.id);
  await openInstagram().catch((error: unknown) => showError(error, 'Instagram didn’t open'));
  await awaitReturn(post.id);
}

export function startPostingRecovery() {
  const id = postInInstagram.get();
  // Services start again after a crashed screen, which closes no question.
  if (id && !isAsking) awaitReturn(id).catch(showError);
  return () => undefined;
}
