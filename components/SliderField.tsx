import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';

import { FieldError, InputBox } from './Field';
import { keypadFor, type Range, readNumber } from './readNumber';
import { showInInput } from './showInInput';
import { SliderTrack } from './SliderTrack';
import { Typography } from './Typography';
import { useTypedValue } from './useTypedValue';

export interface SliderTrackProps {
  label: string;
  range: Range;
  value: number;
  /** Each step while the thumb is held. */
  onSlide: (value: number) => void;
  onChange: (value: number) => void;
}

interface Props extends Omit<SliderTrackProps, 'onSlide' | 'onChange'> {
  unit?: string;
  onSlide?: (value: number) => void;
  /** A release of the thumb, or a typed number, whose keystrokes share a `run`. */
  onChange: (value: number, run?: string) => void;
  /** Of the number's input. */
  testID?: string;
}

/** A number, by slider or by typing. A slide renders nothing until the thumb is let go. */
export function SliderField({ label, range, unit, value, onSlide, onChange, testID }: Props) {
  const scale = Math.min(useWindowDimensions().fontScale, 2);
  const { input, error, forget } = useTypedValue({
    label,
    value,
    onChange,
    read: (typed) => readNumber(typed, range),
  });

  function slide(next: number) {
    if (input.ref.current) showInInput(input.ref.current, String(next));
    onSlide?.(next);
  }

  function release(next: number) {
    forget();
    onChange(next);
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Typography variant="label" color="title" style={{ width: 84 * scale }}>
          {label}
        </Typography>
        <View style={styles.controls}>
          <SliderTrack {...{ label, range, value }} onSlide={slide} onChange={release} />
          <View style={{ width: 52 * scale, height: TOUCH_TARGET }}>
            <InputBox
              {...input}
              testID={testID}
              {...keypadFor(range)}
              returnKeyType="done"
              selectTextOnFocus
              style={styles.number}
            />
          </View>
          {!!unit && (
            <Typography aria-hidden variant="note" color="secondary">
              {unit}
            </Typography>
          )}
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 8, flexGrow: 1, flexBasis: 180 },
  // Out of the flow, so that a new number lays out nothing else.
  number: {
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    minHeight: 0,
    paddingHorizontal: 0,
    textAlign: 'center',
    ...Platform.select<object>({ web: { contain: 'strict' } }),
  },
});
