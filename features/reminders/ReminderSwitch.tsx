import { Button } from '@/components/Button';
import { FieldError } from '@/components/Field';
import { SwitchRow } from '@/components/SwitchRow';
import { notifier } from '@/lib/device/notifier';
import { openSettings } from '@/lib/device/systemSettings';

import { turnRemindersOn, useReminderFault, wantsReminders } from './reminderSetting';

const FAULTS = {
  blocked: 'Notifications are off for Feed Planner, so no reminder will come.',
  failed: 'The phone didn’t take the latest reminders. Turn them off and on to try again.',
};

export function ReminderSwitch() {
  const isOn = wantsReminders.useValue();
  const fault = useReminderFault();
  if (!notifier) return null;
  return (
    <>
      <SwitchRow
        testID="reminders-toggle"
        icon="notifications-outline"
        label="Reminders"
        detail="On this phone, for every profile"
        value={isOn}
        onChange={(wanted) => (wanted ? turnRemindersOn() : wantsReminders.set(false))}
      />
      {fault && <FieldError message={FAULTS[fault]} />}
      {fault === 'blocked' && (
        <Button compact kind="quiet" label="Open settings" onPress={openSettings} />
      )}
    </>
  );
}
