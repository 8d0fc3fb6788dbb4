import { StyleSheet, View } from 'react-native';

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
  return (
    <View style={[styles.field, !!error && styles.alone]}>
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
  field: { flexGrow: 1, flexBasis: 56, gap: 2 },
  alone: { flexBasis: 140 },
  number: { width: '100%', minHeight: TOUCH_TARGET, paddingHorizontal: 0, textAlign: 'center' },
});
