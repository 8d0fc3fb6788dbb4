import { xor } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FieldError } from '@/components/Field';
import { goBack, Header } from '@/components/Header';
import { Row } from '@/components/Row';
import { Screen, ScreenBody } from '@/components/Screen';
import { Typography } from '@/components/Typography';
import { countOf } from '@/components/wording';
import { ReminderSwitch } from '@/features/reminders/ReminderSwitch';
import type { Day } from '@/lib/plan/days';
import { feedOf } from '@/lib/plan/feed';
import type { Profile, Rhythm } from '@/lib/plan/records';
import { scheduleFor, type Turn, USUAL_TIME } from '@/lib/plan/schedule';
import { setRhythm } from '@/lib/plan/scheduleEdits';
import { useActiveProfile } from '@/lib/storage/activeProfile';
import { commit, usePlan } from '@/lib/storage/planStore';

import { dayInWords, weekdaysInOrder } from './dateWords';
import { Picker } from './Picker';
import { useToday } from './useToday';

export function RhythmScreen() {
  const profile = useActiveProfile();
  return (
    <Screen background="surface">
      <Header title="Rhythm" />
      {profile && <RhythmForm key={profile.id} profile={profile} />}
    </Screen>
  );
}

function describeSpan(schedule: Turn[], today: Day) {
  const days = schedule.flatMap(({ posts, day }) => posts.map(() => day)).sort();
  const last = days.at(-1);
  if (!last) return 'Posts that you plan will take these days.';
  return `${countOf(days.length, 'post')} planned, until ${dayInWords(last, today)}`;
}

function RhythmForm({ profile }: { profile: Profile }) {
  const today = useToday();
  const feed = usePlan((plan) => feedOf(plan, profile.id));
  const [weekdays, setWeekdays] = useState(profile.rhythm?.weekdays ?? []);
  const [time, setTime] = useState(profile.rhythm?.time ?? USUAL_TIME);
  const hasDays = weekdays.length > 0;

  function save(rhythm?: Rhythm) {
    void commit(rhythm ? 'set rhythm' : 'turn rhythm off', (plan) =>
      setRhythm(plan, profile.id, rhythm),
    );
    goBack();
  }

  return (
    <ScreenBody>
      <Typography color="secondary">
        Choose when @{profile.handle} posts. Planned tiles take these days in order, so moving a
        tile changes its date.
      </Typography>
      <View role="group" aria-label="Posting days" style={styles.week}>
        {weekdaysInOrder().map(({ weekday, name, fullName }) => (
          <Chip
            key={weekday}
            repeatable
            testID={`weekday-${weekday}`}
            label={name}
            aria-label={fullName}
            chosen={weekdays.includes(weekday)}
            style={styles.weekday}
            onPress={() => setWeekdays((chosen) => xor(chosen, [weekday]).sort())}
          />
        ))}
      </View>
      <Typography role="status" variant="note" color="secondary">
        {hasDays
          ? describeSpan(scheduleFor(feed, { weekdays, time }, today), today)
          : 'With no day chosen, the rhythm is off.'}
      </Typography>
      <View>
        <Row icon="time-outline" label="Time">
          <Picker label="Time" mode="time" value={time} onChange={setTime} />
        </Row>
        <FieldError message={time ? undefined : 'Give the hour and the minute.'} />
        <ReminderSwitch />
      </View>
      <View style={styles.actions}>
        <Button
          label="Save"
          testID="rhythm-save"
          disabled={hasDays && !time}
          onPress={() => save(hasDays ? { weekdays, time } : undefined)}
        />
        {profile.rhythm && (
          <Button kind="quiet" label="Turn rhythm off" testID="rhythm-off" onPress={() => save()} />
        )}
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  weekday: { paddingHorizontal: 4 },
  actions: { marginTop: 'auto', gap: 8 },
});
