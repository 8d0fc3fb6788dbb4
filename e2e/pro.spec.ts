import { addFirstProfile } from './support/actions';
import { button } from './support/editors';
import { expect, test } from './support/test';

const answerWith = (page, answer) =>
  page.evaluate((answer) => localStorage.setItem('sandbox-store:answer', answer), answer);

function purchaseEventsOf(page) {
  const events = [];
  page.on('request', (request) => {
    if (request.postData()?.includes('pro_purchased')) events.push(request);
  });
  return events;
}

/** Removes all that the app stored, and leaves the sandbox store's account. */
async function reinstall(page) {
  await page.goto('/health');
  await page.evaluate(async () => {
    for (const key of Object.keys(localStorage)) {
      if (!key.startsWith('sandbox-store:')) localStorage.removeItem(key);
    }
    for (const { name } of await indexedDB.databases()) {
      await new Promise((resolve) => (indexedDB.deleteDatabase(name).onsuccess = resolve));
    }
  });
}

test('check 9: Pro gating, bought with one event and restored with none', async ({ page }) => {
  const events = purchaseEventsOf(page);
  await addFirstProfile(page);
  await page.getByTestId('tab-settings').tap();
  await expect(page.getByText(/^Sandbox purchase/)).toBeVisible();
  await expect(page.getByText('No cloud sync in a browser')).toBeVisible();
  await page.getByTestId('desktop-dashboard').tap();
  await expect(page.getByText('Locked without Pro')).toBeVisible();
  await expect(page.getByTestId('pairing-code')).toHaveCount(0);

  await page.getByTestId('buy-pro').tap();
  await expect(page.getByTestId('pairing-code')).toHaveText(/^[A-Z0-9]{6}$/);
  await expect(page.getByText(/expires in 9:\d\d/)).toBeVisible();
  await expect.poll(() => events.length).toBe(1);

  await reinstall(page);
  await addFirstProfile(page);
  await page.getByTestId('tab-settings').tap();
  await expect(page.getByTestId('pro-status')).toHaveText('Free');
  await page.getByTestId('desktop-dashboard').tap();
  await expect(page.getByText('Locked without Pro')).toBeVisible();
  await button(page, 'Restore purchase').tap();
  await expect(page.getByTestId('pairing-code')).toBeVisible();
  await page.goto('/settings');
  await expect(page.getByTestId('pro-status')).toHaveText('Pro active');
  expect(events).toHaveLength(1);
});

test('a cancelled or failed purchase changes nothing, and a pending one settles later', async ({
  page,
}) => {
  const events = purchaseEventsOf(page);
  const status = page.getByTestId('pro-status');
  await addFirstProfile(page);
  await page.getByTestId('tab-settings').tap();

  for (const answer of ['cancelled', 'failed']) {
    await answerWith(page, answer);
    await page.getByTestId('buy-pro').tap();
  }
  await expect(page.getByText('The sandbox store is set to fail.')).toBeVisible();
  await page.getByRole('button', { name: 'OK' }).tap();
  await expect(status).toHaveText('Free');

  await answerWith(page, 'pending');
  await page.getByTestId('buy-pro').tap();
  await expect(status).toHaveText('Pending');
  await page.reload();
  await expect(status).toHaveText('Pending');
  expect(events).toHaveLength(0);

  await answerWith(page, 'owned');
  await page.reload();
  await expect(status).toHaveText('Pro active');
  await expect.poll(() => events.length).toBe(1);
});
