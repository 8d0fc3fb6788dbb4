import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/Button';
import { putInDateOrder } from '@/features/post/putInDateOrder';
import { dayInWords } from '@/features/schedule/dateWords';
import { useToday } from '@/features/schedule/useToday';
import { checkPlaces } from '@/lib/plan/schedule';
import { usePlan } from '@/lib/storage/planStore';

import { Notice } from './Notice';

/** Says when a post's place disagrees with its fixed date, and offers to move it. */
export function DateNotice({ profileId }: { profileId: string }) {
  const today = useToday();
  const days = usePlan(
    useShallow((plan) => checkPlaces(plan, profileId, today).misplaced.map(({ day }) => day)),
  );
  const [hidden, setHidden] = useState<string>();
  const subject = `${profileId} ${days.join()}`;
  const [day] = days;
  if (!day || hidden === subject) return null;
  return (
    <Notice
      message={
        days.length === 1
          ? `The post fixed for ${dayInWords(day, today)} is out of order.`
          : `${days.length} posts with fixed dates are out of order.`
      }
      hideLabel="Hide the advice about dates"
      onHide={() => setHidden(subject)}
    >
      <Button
        compact
        kind="quiet"
        label={days.length === 1 ? 'Move it' : 'Move them'}
        testID="order-by-date"
        onPress={() => putInDateOrder(profileId)}
      />
    </Notice>
  );
}
