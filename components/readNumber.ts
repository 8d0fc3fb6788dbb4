import { Platform, type TextInputProps } from 'react-native';

import { plainText, type Reading } from './useTypedValue';

export interface Range {
  min: number;
  max: number;
  /** Whole numbers, if it is left out. */
  step?: 0.1;
}

// Arabic and Persian keypads type their own digits, whose code points end in the digit's value.
const westernDigits = (text: string) =>
  text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));

/** Reads a whole number as people type it: " 10 ", "１０", "10px", "10.0" or "−10°". */
export function readNumber(typed: string, { min, max, step }: Range): Reading<number> {
  const text = westernDigits(plainText(typed)).replace(/^[−–—]/, '-');
  const [, whole, tenths = '0'] =
    /^([+-]?\d+)(?:[.,](\d)?0?)?(?:px|pt|%|°|deg|slides?)?$/i.exec(text) ?? [];
  const value = step || tenths === '0' ? Number(`${whole}.${tenths}`) + 0 : NaN;
  if (value >= min && value <= max) return { value };
  return {
    problem: step
      ? `Enter a number from ${min} to ${max}, with one decimal at most.`
      : `Enter a whole number from ${min} to ${max}.`,
    isUnfinished: text === '' || (min < 0 ? text === '-' : value >= 0 && value * 10 <= max),
  };
}

/** Only Android's number keypad has a minus. */
export const keypadFor = ({ min, step }: Range): TextInputProps =>
  min < 0 && Platform.OS !== 'android'
    ? { keyboardType: 'numbers-and-punctuation' }
    : { inputMode: step ? 'decimal' : 'numeric' };
