import { fireEvent, screen } from '@testing-library/react-native';

import { EVENT_KINDS } from '@/protocol/events';
import { launchApp } from '@/testing/app';
import { profileRecord, storedPlan } from '@/testing/plans';

test('a build with no backend address works, says so, and sends nothing', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch');
  const records = [
    ...storedPlan([profileRecord('demo')], []),
    ['local:entitlement', '{"pro":true}'],
  ];
  await launchApp(records, '/settings');

  fireEvent.press(screen.getByText('Usage events'));
  expect(await screen.findByText(/has no server, so nothing is sent/)).toBeOnTheScreen();
  for (const kind of EVENT_KINDS) expect(screen.getByText(RegExp(`^${kind}`))).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByTestId('desktop-dashboard'));
  expect(await screen.findByText('Not in this build')).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});
