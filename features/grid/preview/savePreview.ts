import { runJob } from '@/components/JobDialog';
import { showToast } from '@/components/Toast';
import type { ProfileColors } from '@/constants/profileColors';
import { saveToPhotos } from '@/features/import/saveToPhotos';
import { renderScene } from '@/lib/picture/render';
import type { Post, Profile } from '@/lib/plan/records';

import { picturedPosts, profileScene } from './profileScene';

export async function savePreview(profile: Profile, posts: readonly Post[], colors: ProfileColors) {
  const bytes = await runJob('Drawing the preview', () =>
    renderScene(profileScene(profile, posts, colors), 'jpg'),
  );
  if (!bytes || !(await saveToPhotos([{ name: `${profile.handle}-preview.jpg`, bytes }]))) return;
  const count = picturedPosts(posts).length;
  showToast(count < posts.length ? `Preview of the top ${count} posts saved` : 'Preview saved');
}
