// A draft's parts as slides. Only what looks different from before is drawn again.
import { runJob } from '@/components/JobDialog';
import type { Part } from '@/lib/canvas/composition';
import { withCountFixed } from '@/lib/canvas/edits';
import { readComposition } from '@/lib/canvas/layouts';
import { slideCountOf } from '@/lib/canvas/placement';
import { rejoined } from '@/lib/canvas/regroup';
import { alreadyDrawn, type Drawn } from '@/lib/plan/alreadyDrawn';
import { bannerOf } from '@/lib/plan/blocks';
import type { DraftPart } from '@/lib/plan/draft';
import { slidesOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';
import { withReadableText } from '@/lib/render/readableText';
import { renderParts } from '@/lib/render/render';

import type { Editor } from '../openEditor';
import { settleOriginals } from './originals';

function drawnIn(posts: Post[]): Drawn[] {
  const parts = posts
    .flatMap((post) => post.parts)
    .filter(({ composition }) => readComposition(composition));
  const own = rejoined(parts).map(({ composition, run }) => ({
    ...(run.length === 1 && run[0]),
    composition,
    slides: run.flatMap((part) => part.slides) as Part['slides'],
  }));
  const banner = posts[0] && bannerOf(posts[0])?.composition;
  const composition = banner && readComposition(banner);
  const slides = posts.flatMap(slidesOf) as Part['slides'];
  return composition && slides.length === slideCountOf(composition)
    ? [...own, { composition, slides }]
    : own;
}

/** Resolves to undefined if the person backs out, or if it fails, which is shown. */
export async function drawParts(editor: Editor, parts: DraftPart[], title = 'Saving') {
  const drawn = drawnIn(editor.sources());
  const slots = await Promise.all(
    parts.map(async (part) => {
      const composition = withCountFixed(await withReadableText(part.composition));
      return { composition, part: alreadyDrawn(composition, drawn) };
    }),
  );
  const wanted = slots.filter(({ part }) => !part).map(({ composition }) => composition);
  const without = await settleOriginals(editor, wanted);
  const fresh =
    without &&
    (await runJob(title, async (job) => {
      const rendered = await renderParts(wanted, job, without);
      editor.hold(rendered);
      return rendered;
    }));
  return fresh && (slots.map(({ part }) => part ?? fresh.shift()) as Post['parts']);
}
