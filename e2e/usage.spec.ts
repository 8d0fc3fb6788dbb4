import { asFile, flatPicture } from '../testing/pictures';
import { addFirstProfile, pickWith, tiles } from './support/actions';
import { button } from './support/editors';
import { storedEvents } from './support/storedEvents';
import { expect, test } from './support/test';
import { recordTraffic } from './support/traffic';
import { chooseFromMenu } from './support/grid';

async function createPost(page) {
  const count = await tiles(page).count();
  const photo = await asFile('photo.jpg', flatPicture('#c96', 300, 400));
  await pickWith(page.getByTestId('add-photos'), [photo]);
  await expect(tiles(page)).toHaveCount(count + 1);
}

async function flipSwitch(page) {
  await page.getByTestId('tab-settings').tap();
  await page.getByTestId('usage-toggle').tap();
  await page.getByTestId('tab-grid').tap();
}

const namesIn = (bodies) => bodies.map((body) => JSON.parse(body).name);

test('check 11: Usage events off', async ({ page, context, baseURL }) => {
  const traffic = await recordTraffic(context, baseURL);
  await page.goto('/');
  await expect(page.getByTestId('usage-toggle')).toBeChecked();
  await page.getByTestId('usage-toggle').tap();
  await page.getByTestId('handle-input').fill('demo.feed');
  await page.getByTestId('profile-save').tap();
  await createPost(page);
  await page.reload();
  await expect(tiles(page)).toHaveCount(1);
  await createPost(page);
  expect(traffic.apiCalls()).toEqual([]);

  // The one event made while it is on shows that none was held back, before or after.
  await flipSwitch(page);
  await createPost(page);
  await expect.poll(() => traffic.apiCalls()).toEqual(['POST /devices', 'POST /events']);
  await flipSwitch(page);
  await createPost(page);
  await page.reload();
  await expect(tiles(page)).toHaveCount(4);
  expect(traffic.apiCalls()).toHaveLength(2);
});

test('with the switch on, exactly the expected bodies arrive, are shown, and can be deleted', async ({
  page,
  context,
  baseURL,
  server,
}) => {
  const traffic = await recordTraffic(context, baseURL);
  await addFirstProfile(page);
  await createPost(page);
  await page.getByTestId('grid-undo').tap();
  await chooseFromMenu(page, 'grid-redo');
  await page.getByTestId('tab-settings').tap();
  await page.getByRole('button', { name: /^Usage events/ }).tap();
  await expect(page.getByText('Delivered')).toHaveCount(2);

  const bodies = traffic.eventBodies();
  const { installId } = JSON.parse(bodies[0]);
  const timestamp = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]{12}Z$/);
  expect(bodies.map((body) => JSON.parse(body))).toEqual([
    { name: 'app_open', installId, timestamp },
    { name: 'post_created(single)', installId, timestamp },
  ]);
  expect(storedEvents(server, installId)).toEqual(namesIn(bodies));
  await expect(page.getByTestId('sent-event')).toHaveText(bodies.toReversed());

  await button(page, 'Delete my usage data').tap();
  await button(page, 'Delete').tap();
  await expect(page.getByTestId('sent-event')).toHaveCount(0);
  expect(storedEvents(server, installId)).toEqual([]);
});
