import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/dialogs';
import { formatMoment } from '@/components/formatMoment';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { countOf } from '@/components/wording';
import {
  type DesktopPairing,
  forgetPairing,
  revokePairing,
  setShared,
} from '@/lib/desktop/pairings';
import { postCountOf, profilesOf } from '@/lib/plan/queries';
import { usePlan } from '@/lib/storage/planStore';

import { UploadStatus } from './UploadStatus';

async function confirmAndRevoke({ id, deviceLabel }: DesktopPairing) {
  const isSure = await askToConfirm({
    title: `Revoke ${deviceLabel}?`,
    message:
      'It loses access, and its pictures are deleted from the server, with any photo that this phone has yet to collect. Your plan is not touched.',
    action: 'Revoke and delete',
    danger: true,
  });
  if (isSure) revokePairing(id);
}

function Sharing({ pairing }: { pairing: DesktopPairing }) {
  const plan = usePlan((whole) => whole);
  return (
    <>
      {profilesOf(plan).map(({ id, handle }) => (
        <SwitchRow
          key={id}
          label={`Share ${handle}`}
          detail={countOf(postCountOf(plan, id), 'post')}
          value={pairing.sharedProfileIds.includes(id)}
          onChange={(isShared) => setShared(pairing.id, id, isShared)}
        />
      ))}
      <UploadStatus pairing={pairing} />
      <Row label="Paired" detail={formatMoment(pairing.pairedAt)}>
        <Button compact kind="danger" label="Revoke" onPress={() => confirmAndRevoke(pairing)} />
      </Row>
    </>
  );
}

export function PairedDesktop({ pairing }: { pairing: DesktopPairing }) {
  return (
    <Section title={pairing.deviceLabel}>
      {pairing.state === 'active' && <Sharing pairing={pairing} />}
      {pairing.state === 'revoking' && (
        <Row
          icon="time-outline"
          label="Deletion pending"
          detail="Uploads have stopped. Its access ends as soon as the server is reached."
        />
      )}
      {pairing.state === 'revoked' && (
        <Row icon="close-circle-outline" label="Revoked" detail="Pair it again with a new code.">
          <Button
            compact
            kind="secondary"
            label="Remove"
            onPress={() => forgetPairing(pairing.id)}
          />
        </Row>
      )}
    </Section>
  );
}
