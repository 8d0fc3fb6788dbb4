import { FlashList } from '@shopify/flash-list';
import { router, useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { ToastSpacer } from '@/components/Toast';
import { PAGE_PADDING } from '@/constants/theme';
import { returnToGrid } from '@/features/navigation/returnToGrid';
import { CalendarFileRow } from '@/features/reminders/CalendarFileRow';
import { ReminderSwitch } from '@/features/reminders/ReminderSwitch';
import { type Turn, wholeScheduleOf } from '@/lib/plan/schedule';
import { useActiveProfile } from '@/lib/storage/activeProfile';
import { currentPlan, usePlan } from '@/lib/storage/planStore';

import { ComingPost } from './ComingPost';
import { useToday } from './useToday';
import { withWeekHeadings } from './weeks';

const FREE_POSITION = { disabled: true };
const keyOf = (line: string | Turn | undefined, index: number) =>
  typeof line === 'object' ? line.post.id : (line ?? String(index));

/** While a post covers this screen, typing in it costs the list nothing. */
function usePlanInView() {
  const isFocused = useIsFocused();
  const live = usePlan((plan) => (isFocused ? plan : undefined));
  const [lastSeen, setLastSeen] = useState(currentPlan);
  if (live && live !== lastSeen) setLastSeen(live);
  return live ?? lastSeen;
}

export function ComingUpScreen() {
  const today = useToday();
  const plan = usePlanInView();
  const lines = useMemo(() => withWeekHeadings(wholeScheduleOf(plan, today), today), [plan, today]);
  return (
    <Screen>
      <Header title="Coming up" />
      {lines.length === 0 ? (
        <NothingDated />
      ) : (
        <FlashList
          testID="coming-up"
          data={lines}
          keyExtractor={keyOf}
          getItemType={(line) => typeof line}
          maintainVisibleContentPosition={FREE_POSITION}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <>
              <ReminderSwitch />
              <CalendarFileRow />
            </>
          }
          ListFooterComponent={ToastSpacer}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <View style={styles.week}>
                <Section title={item}>{null}</Section>
              </View>
            ) : (
              <ComingPost
                turn={item}
                today={today}
                handle={
                  plan.profile.size > 1 ? plan.profile.get(item.post.profileId)?.handle : undefined
                }
              />
            )
          }
        />
      )}
    </Screen>
  );
}

function NothingDated() {
  return useActiveProfile()?.rhythm ? (
    <EmptyState
      icon="calendar-outline"
      title="Nothing is planned"
      message="Add photos to the grid, and they will take your posting days."
    >
      <Button label="Back to the grid" onPress={returnToGrid} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="calendar-outline"
      title="No dates yet"
      message="Choose the days that you post on, and each planned post gets its date."
    >
      <Button label="Set a rhythm" onPress={() => router.navigate('/rhythm')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: PAGE_PADDING },
  week: { paddingTop: 20, marginBottom: -8 },
});
