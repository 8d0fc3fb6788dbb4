import { useState } from 'react';

import { Button } from '@/components/Button';
import { askToConfirm, showError } from '@/components/dialogs';
import { Header } from '@/components/Header';
import { Screen, ScreenBody } from '@/components/Screen';
import { Section } from '@/components/Section';
import { notify } from '@/components/Toast';
import { Typography } from '@/components/Typography';
import { hasBackend } from '@/lib/backend/connection';
import { deleteUsageData } from '@/lib/backend/usageEvents';
import { LOG_LENGTH } from '@/lib/backend/usageLog';

import { EventList } from './EventList';
import { SentEvents } from './SentEvents';
import { USAGE_SUMMARY } from './usageSummary';
import { UsageSwitch } from './UsageSwitch';

function DeleteButton() {
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmAndDelete() {
    const isSure = await askToConfirm({
      title: 'Delete your usage data?',
      message: 'This erases every event that this phone has sent. Your plan is not touched.',
      action: 'Delete',
      danger: true,
    });
    if (!isSure) return;
    setIsDeleting(true);
    await deleteUsageData().then(
      () => notify('Your usage data is deleted'),
      (error: unknown) => void showError(error, 'Your usage data is not deleted yet'),
    );
    setIsDeleting(false);
  }

  return (
    <Button
      kind="danger"
      label={isDeleting ? 'Deleting…' : 'Delete my usage data'}
      disabled={isDeleting}
      onPress={confirmAndDelete}
    />
  );
}

export function UsageEventsScreen() {
  return (
    <Screen background="surface">
      <Header title="Usage events" />
      <ScreenBody>
        <UsageSwitch
          detail={hasBackend ? USAGE_SUMMARY : 'This build has no server, so nothing is sent.'}
        />
        <Section title="An event is sent when">
          <EventList />
        </Section>
        <Section title="Exactly as sent">
          <Typography variant="note" color="secondary">
            The last {LOG_LENGTH} events, newest first. One that fails is never sent again.
          </Typography>
          <DeleteButton />
          <SentEvents />
        </Section>
      </ScreenBody>
    </Screen>
  );
}
