import { Platform, type TextInputProps } from 'react-native';

import { plainText, type Reading } from './useTypedValue';

export interface Range {
  min: number;
  max: number;
}

// Arabic and Persian keypads type their own digits, whose code points end in the digit's value.
const westernDigits = (text: string) =>
  text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));

/** Reads a whole number as people type it: " 10 ", "１０", "10px", "10.0" or "−10°". */
export function readNumber(typed: string, { min, max }: Range): Reading<number> {
  const text = westernDigits(plainText(typed)).replace(/^[−–—]/, '-');
  const digits = /^([+-]?\d+)(?:[.,]0{0,2})?(?:px|pt|%|°|deg|slides?)?$/i.exec(text)?.[1];
  const value = Number(digits) + 0;
  if (value >= min && value <= max) return { value };
  return {
    problem: `Enter a whole number from ${min} to ${max}.`,
    isUnfinished: text === '' || (min < 0 ? text === '-' : value >= 0 && value * 10 <= max),
  };
}

/** Only Android's number keypad has a minus. */
export const keypadFor = ({ min }: Range): TextInputProps =>
  min < 0 && Platform.OS !== 'android'
    ? { keyboardType: 'numbers-and-punctuation' }
    : { inputMode: 'numeric' };
