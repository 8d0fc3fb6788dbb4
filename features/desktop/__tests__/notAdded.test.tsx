import { fake, pairDesktop } from '@/testing/connectedApp';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { askToConfirm } from '@/components/dialogs';
import { collectInbox } from '@/lib/desktop/inbox';
import { revokePairing } from '@/lib/desktop/pairings';
import { sharedProfile } from '@/testing/backendSteps';
import { profileRecord, storedPlan } from '@/testing/plans';
import { loadStored } from '@/testing/storedPlan';
import { callBackend } from '@/lib/backend/connection';

import { StuckPhotos } from '../StuckPhotos';

jest.mock('@/components/dialogs', () => ({
  ...jest.requireActual('@/components/dialogs'),
  askToConfirm: jest.fn(),
}));

let desktop;
const waiting = async () => (await fake.desktop.view(desktop.token)).waiting;

beforeEach(async () => {
  await loadStored(storedPlan([profileRecord('open')], []));
  desktop = await pairDesktop();
  await callBackend(({ backend, token }) =>
    backend.putManifest(token, desktop.id, { profiles: [sharedProfile('deleted')] }),
  );
  const bytes = Uint8Array.of(0xff, 0xd8, 0xff);
  await fake.desktop.upload(desktop.token, { profileId: 'deleted', name: 'dusk.jpg', bytes });
  await collectInbox(jest.fn());
  render(<StuckPhotos />);
  await screen.findByText('dusk.jpg');
});

test.each([
  [false, 1],
  [true, 0],
])('Discard asks first, and the answer %s leaves %i waiting', async (isSure, count) => {
  askToConfirm.mockResolvedValue(isSure);
  await act(async () => fireEvent.press(screen.getByText('Discard')));
  expect(await waiting()).toHaveLength(count);
  expect(screen.queryAllByText('dusk.jpg')).toHaveLength(count);
});

test('a photo leaves the list when its desktop is revoked', async () => {
  await act(async () => revokePairing(desktop.id));
  expect(screen.queryByText('Not added')).toBeNull();
});
