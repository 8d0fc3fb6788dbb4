import type { RowProps } from '@/components/Row';
import { SwitchRow } from '@/components/SwitchRow';
import { usageSetting } from '@/lib/backend/usageSetting';

export function UsageSwitch(row: Pick<RowProps, 'testID' | 'icon' | 'detail'>) {
  return (
    <SwitchRow
      label="Send usage events"
      value={usageSetting.useValue()}
      onChange={usageSetting.set}
      {...row}
    />
  );
}
