import { addFirstProfile } from './support/actions';
import { expect, test } from './support/test';

test('the newest tab takes the plan over, and the older one can take it back', async ({
  page,
  context,
}) => {
  await addFirstProfile(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByTestId('add-photos')).toBeVisible();

  await page.getByRole('button', { name: 'Use it here' }).tap();
  await expect(page.getByTestId('add-photos')).toBeVisible();
  await expect(second.getByText('Open in another tab')).toBeVisible();
});

test('a link opened before there is a profile leads to the welcome screen', async ({ page }) => {
  for (const path of ['/settings', '/nowhere']) {
    await page.goto(path);
    await expect(page.getByText('Add your first profile')).toBeVisible();
  }
});
