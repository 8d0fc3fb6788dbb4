import { usePalette, useScheme } from '@/components/theme';
import { fontFaces, RADIUS, TOUCH_TARGET } from '@/constants/theme';

import type { PickerProps } from './pickerProps';
import { today } from './useToday';

export function Picker({ label, mode, value, onChange }: PickerProps) {
  const colors = usePalette();
  return (
    <input
      type={mode}
      aria-label={label}
      data-testid={`${mode}-input`}
      defaultValue={value}
      {...(mode === 'date' && { min: today(), max: '9999-12-31' })}
      onChange={({ target }) => onChange(target.value)}
      style={{
        minHeight: TOUCH_TARGET,
        padding: '0 14px',
        font: `16px ${fontFaces.regular}`,
        color: colors.text,
        colorScheme: useScheme(),
        background: colors.field,
        border: `1px solid ${colors.rule}`,
        borderRadius: RADIUS,
        outlineColor: colors.accent,
      }}
    />
  );
}
