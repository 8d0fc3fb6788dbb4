import { Row } from '@/components/Row';
import { notify } from '@/components/Toast';
import { countOf } from '@/components/wording';
import { saveCalendarFile } from '@/lib/device/calendarFile';
import { currentPlan } from '@/lib/storage/planStore';

import { remindersOf } from './reminders';

async function save() {
  const reminders = remindersOf(currentPlan(), Date.now());
  if (reminders.length === 0) return notify('Every date here has passed');
  await saveCalendarFile?.(reminders);
  notify(`${countOf(reminders.length, 'date')} saved. Open the file to add them.`);
}

export function CalendarFileRow() {
  if (!saveCalendarFile) return null;
  return (
    <Row
      testID="calendar-save"
      icon="download-outline"
      label="Save a calendar file"
      detail="For reminders. Save it again after a change."
      onPress={save}
    />
  );
}
