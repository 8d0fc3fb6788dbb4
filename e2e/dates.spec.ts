import { downloadsFrom } from './support/actions';
import { button } from './support/editors';
import { chooseFromMenu, dragTile, expectOrder, tile } from './support/grid';
import { openWithPosts } from './support/storage';
import { expect, test } from './support/test';

test.use({ locale: 'en-US', timezoneId: 'America/New_York' });

test('dates follow a drag, a fixed date and a missed day, and leave as a calendar file', async ({
  page,
}) => {
  const expectDates = async (dates) => {
    for (const [id, date] of Object.entries(dates)) {
      await expect(tile(page, id).getByTestId('planned-date')).toHaveText(date);
    }
  };
  // The clocks go forward on the 14th.
  await page.clock.setSystemTime('2027-03-08T09:00-05:00');
  await openWithPosts(page, { planned: 3, posted: 1 });
  await expect(page.getByTestId('planned-date')).toHaveCount(0);

  await chooseFromMenu(page, 'open-rhythm');
  await expect(page.getByTestId(/^weekday-/).first()).toHaveAccessibleName('Sunday');
  for (const weekday of [1, 4]) await page.getByTestId(`weekday-${weekday}`).tap();
  await page.getByTestId('rhythm-save').tap();
  await expectDates({ p2: 'Mon, Mar 8', p1: 'Thu, Mar 11', p0: 'Mon, Mar 15' });
  await expect(page.getByTestId('planned-date')).toHaveCount(3);

  await dragTile(page, 'p0', 'p2');
  await expectDates({ p0: 'Mon, Mar 8', p2: 'Thu, Mar 11', p1: 'Mon, Mar 15' });

  await tile(page, 'p1').tap();
  await page.getByTestId('post-date').tap();
  await page.getByTestId('date-input').fill('2027-03-01');
  await expect(page.getByTestId('date-save')).toBeDisabled();
  await page.getByTestId('date-input').fill('2027-03-11');
  await page.getByTestId('date-save').tap();
  await expect(page.getByTestId('move-to-date')).toBeVisible();
  await button(page, 'Back').tap();
  await button(page, 'Move it').tap();
  await expectOrder(page, ['p2', 'p1', 'p0']);
  await expectDates({ p0: 'Mon, Mar 8', p1: 'Thu, Mar 11', p2: 'Mon, Mar 15' });

  await page.clock.setSystemTime('2027-03-09T09:00-05:00');
  await page.reload();
  await expectDates({ p0: 'Mon, Mar 15', p1: 'Thu, Mar 11', p2: 'Thu, Mar 18' });

  await chooseFromMenu(page, 'open-coming-up');
  const [file] = await downloadsFrom(page.getByTestId('calendar-save'), 1);
  expect(file.name).toBe('feed-planner.ics');
  expect(String(file.buffer).match(/^(UID|DTSTART):.*/gm)).toEqual([
    'UID:p1@feed-planner',
    'DTSTART:20270311T230000Z',
    'UID:p0@feed-planner',
    'DTSTART:20270315T220000Z',
    'UID:p2@feed-planner',
    'DTSTART:20270318T220000Z',
  ]);
});
