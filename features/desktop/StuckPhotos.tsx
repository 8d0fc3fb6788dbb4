import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ask, askToConfirm, describeError } from '@/components/dialogs';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { notify } from '@/components/Toast';
import { addStuckItem, discardItem, useStuckItems } from '@/lib/desktop/inbox';
import { pairings } from '@/lib/desktop/pairings';
import { profilesOf } from '@/lib/plan/queries';
import { currentPlan, usePlan } from '@/lib/storage/planStore';
import type { InboxItem } from '@/protocol/desktop';

const askForProfile = ({ name }: InboxItem) =>
  ask<string | undefined>({
    title: 'Add to which profile?',
    message: name,
    choices: [
      ...profilesOf(currentPlan()).map(({ id, handle }) => ({
        label: handle,
        value: id,
        kind: 'secondary' as const,
      })),
      { label: 'Cancel', value: undefined, kind: 'quiet' },
    ],
  });

const askToDiscard = ({ name }: InboxItem) =>
  askToConfirm({
    title: 'Discard this photo?',
    message: `${name} is deleted from the server. The file on your computer stays.`,
    action: 'Discard photo',
    danger: true,
  });

function StuckPhoto({ item, error }: { item: InboxItem; error: unknown }) {
  const hasProfile = usePlan((plan) => plan.profile.has(item.profileId));
  const [isBusy, setIsBusy] = useState(false);

  async function busyWith(work: Promise<void>) {
    setIsBusy(true);
    await work.finally(() => setIsBusy(false));
  }

  async function add() {
    const profileId = hasProfile ? item.profileId : await askForProfile(item);
    const tell = (handle?: string) =>
      notify(handle ? `Added to ${handle}` : 'It still can’t be added');
    if (profileId) await busyWith(addStuckItem(item, profileId, tell));
  }

  async function discard() {
    if (await askToDiscard(item)) await busyWith(discardItem(item.id));
  }

  return (
    <View>
      <Row danger icon="alert-circle-outline" label={item.name} detail={describeError(error)} />
      <View style={styles.actions}>
        <Button
          compact
          kind="secondary"
          label={hasProfile ? 'Try again' : 'Choose a profile'}
          disabled={isBusy}
          onPress={add}
        />
        <Button compact kind="danger" label="Discard" disabled={isBusy} onPress={discard} />
      </View>
    </View>
  );
}

export function StuckPhotos() {
  const paired = pairings.useValue();
  // A pairing's photos end with it.
  const stuck = useStuckItems().filter(({ item }) =>
    paired.some(({ id, state }) => id === item.pairingId && state === 'active'),
  );
  if (stuck.length === 0) return null;
  return (
    <Section title="Not added">
      {stuck.map((photo) => (
        <StuckPhoto key={photo.item.id} {...photo} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
