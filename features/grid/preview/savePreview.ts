import { askToConfirm } from '@/components/dialogs';
import { runJob } from '@/components/JobDialog';
import { notify } from '@/components/Toast';
import type { ProfileColors } from '@/constants/profileColors';
import { saveToPhotos } from '@/features/photos/saveToPhotos';
import type { Feed } from '@/lib/plan/feed';
import type { Profile } from '@/lib/plan/records';
import { renderScene } from '@/lib/render/render';

import { useHeaderMeasures } from './headerLayout';
import { picturedPosts, planDepthOf, profileScene } from './profileScene';

const agreesToPart = (count: number, planned: number) =>
  askToConfirm({
    title: `One picture holds ${count} posts`,
    message: `This step has ${planned} planned. To picture the rest, slide back and save again.`,
    action: `Save the top ${count}`,
  });

export async function savePreview(profile: Profile, feed: Feed, colors: ProfileColors) {
  const posts = feed.tiles;
  const page = { profile, colors, measures: useHeaderMeasures.getState() };
  const count = picturedPosts(posts).length;
  const planned = planDepthOf(posts);
  if (count < planned && !(await agreesToPart(count, planned))) return;
  const bytes = await runJob('Drawing the preview', (job) =>
    renderScene(profileScene(page, feed), 'jpg', job),
  );
  if (!bytes || !(await saveToPhotos([{ name: `${profile.handle}-preview.jpg`, bytes }]))) return;
  notify(count < posts.length ? `Preview of the top ${count} posts saved` : 'Preview saved');
}
