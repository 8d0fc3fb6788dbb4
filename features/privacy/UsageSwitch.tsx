import { SwitchRow } from '@/components/SwitchRow';
import { usageSetting } from '@/lib/backend/usageSetting';

export function UsageSwitch({ testID, detail }: { testID?: string; detail: string }) {
  return (
    <SwitchRow
      testID={testID}
      label="Send usage events"
      detail={detail}
      value={usageSetting.useValue()}
      onChange={usageSetting.set}
    />
  );
}
