import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Typography } from '@/components/Typography';
import { billing } from '@/lib/device/billing';

import { BuyProButton } from './BuyProButton';
import { entitlement } from './entitlement';
import { PENDING_ADVICE } from './pendingAdvice';
import { restorePro, useIsStoreBusy } from './purchases';

export function ProSection() {
  const { pro, pendingSince } = entitlement.useValue();
  const isBusy = useIsStoreBusy();
  const unowned = pendingSince ? 'Pending' : 'Free';
  const advice = pendingSince ? PENDING_ADVICE : 'Pro adds the desktop dashboard';
  const owned = billing.isSandbox ? 'Bought in the sandbox, for nothing' : 'Yours for good';
  return (
    <Section title="Pro">
      <Row icon="sparkles-outline" label="Status" detail={pro ? owned : advice}>
        <Typography testID="pro-status" variant="label" color={pro ? 'accent' : 'secondary'}>
          {pro ? 'Pro active' : unowned}
        </Typography>
      </Row>
      <BuyProButton isUnderStatus />
      <Row
        icon="refresh-outline"
        label="Restore purchase"
        testID="restore-purchase"
        disabled={isBusy}
        onPress={restorePro}
      />
    </Section>
  );
}
