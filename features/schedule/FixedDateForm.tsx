import { useState } from 'react';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/Field';
import { Row } from '@/components/Row';
import { Typography } from '@/components/Typography';
import type { Day } from '@/lib/plan/days';
import { postSchema } from '@/lib/plan/records';

import { Picker } from './Picker';
import { useToday } from './useToday';

interface Props {
  suggested?: Day;
  isFixed: boolean;
  hasRhythm: boolean;
  onChoose: (day: Day | undefined) => unknown;
}

export function FixedDateForm({ suggested, isFixed, hasRhythm, onChoose }: Props) {
  const today = useToday();
  const [day, setDay] = useState(suggested && suggested > today ? suggested : today);
  const isGood = postSchema.shape.fixedDate.safeParse(day).success && day >= today;
  return (
    <>
      <Typography color="secondary">
        This post keeps its day wherever you move it.
        {hasRhythm && ' The others flow around it.'}
      </Typography>
      <Row icon="calendar-outline" label="Date">
        <Picker label="Date" mode="date" value={day} onChange={setDay} />
      </Row>
      <FieldError message={isGood ? undefined : 'Choose today or a later day.'} />
      <Button
        label="Fix this date"
        testID="date-save"
        disabled={!isGood}
        onPress={() => onChoose(day)}
      />
      {isFixed && (
        <Button
          kind="quiet"
          label={hasRhythm ? 'Follow the rhythm' : 'Remove the date'}
          testID="date-remove"
          onPress={() => onChoose(undefined)}
        />
      )}
    </>
  );
}
