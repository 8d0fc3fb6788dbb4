import { asFile } from '../testing/pictures';
import { drawnPhoto, drawShot, SCREENS } from '../testing/profileShots';
import { addFirstProfile, pickWith, tiles } from './support/actions';
import { expect, test } from './support/test';

test('screenshots in any order become the posted grid, which outlives a reload', async ({
  page,
}) => {
  const posts = await Promise.all(
    Array.from({ length: 12 }, async (_, seed) => ({
      photo: await drawnPhoto(seed),
      badge: ['pin', 'carousel'][seed],
    })),
  );
  const shots = [500, 0].map(async (scroll) => {
    const { picture } = await drawShot(posts, { ...SCREENS.iphone, isDark: true }, scroll);
    return asFile(`${scroll}.png`, picture);
  });
  await addFirstProfile(page);
  await pickWith(page.getByTestId('import-screenshots'), await Promise.all(shots));
  await expect(page.getByRole('button', { name: 'Post 1, Pinned' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Post 2, Carousel' })).toBeVisible();
  await page.getByTestId('screenshots-confirm').tap();
  await expect(tiles(page)).toHaveCount(12);

  await page.goto('/screenshots');
  await expect(tiles(page)).toHaveCount(12);
});
