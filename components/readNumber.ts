import { plainText, type Reading } from './useTypedValue';

export interface Range {
  min: number;
  max: number;
}

// Arabic and Persian keypads type their own digits, whose code points end in the digit's value.
const westernDigits = (text: string) =>
  text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));

/** Reads a whole number as people type it: " 10 ", "１０", "10px" or "10.0". */
export function readNumber(typed: string, { min, max }: Range): Reading<number> {
  const text = westernDigits(plainText(typed));
  const digits = /^\+?(\d+)(?:[.,]0{0,2})?(?:px|pt|%|slides?)?$/i.exec(text)?.[1];
  const value = Number(digits);
  if (value >= min && value <= max) return { value };
  return {
    problem: `Enter a whole number from ${min} to ${max}.`,
    isUnfinished: text === '' || value * 10 <= max,
  };
}
