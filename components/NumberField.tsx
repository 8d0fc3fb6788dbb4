import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';

import { FieldError, InputBox } from './Field';
import { keypadFor, type Range, readNumber } from './readNumber';
import { Typography } from './Typography';
import { useTypedValue } from './useTypedValue';

interface Props {
  label: string;
  range: Range;
  value: number;
  onChange: (value: number, run: string) => void;
  /** The value comes only near what is typed, which therefore stays until the field is left. */
  isInexact?: boolean;
  testID?: string;
}

/** A whole number, small enough to stand in a row with others. */
export function NumberField({ label, range, testID, ...options }: Props) {
  const read = (typed: string) => readNumber(typed, range);
  const { input, error } = useTypedValue({ label, read, ...options });
  const flexBasis = (error ? 140 : 50) * Math.min(useWindowDimensions().fontScale, 2);
  return (
    <View style={[styles.field, { flexBasis }]}>
      <Typography aria-hidden variant="small" color="secondary" centered>
        {label}
      </Typography>
      <InputBox
        {...input}
        {...keypadFor(range)}
        testID={testID}
        returnKeyType="done"
        selectTextOnFocus
        style={styles.number}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, gap: 2 },
  number: { width: '100%', minHeight: TOUCH_TARGET, paddingHorizontal: 0, textAlign: 'center' },
});
