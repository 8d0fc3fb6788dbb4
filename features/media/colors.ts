import { colord } from 'colord';
import { z } from 'zod';

import { plainText, type Reading } from '@/components/useTypedValue';
import { localRecord } from '@/lib/storage/localRecord';

/** Colours for pictures, the same in light and dark mode. */
export const SWATCHES = {
  '#ffffff': 'White',
  '#f4efe6': 'Paper',
  '#c9c5bd': 'Stone',
  '#2b2b2b': 'Charcoal',
  '#000000': 'Black',
  '#c9785b': 'Clay',
  '#e3b75c': 'Ochre',
  '#8a9a7b': 'Sage',
  '#27405c': 'Navy',
};

const RECENT_COUNT = 6;
const recent = localRecord('local:colors', z.array(z.string()), []);

export const useRecentColors = recent.useValue;

export function rememberColor(color: string) {
  if (color in SWATCHES) return;
  void recent.set([...new Set([color, ...recent.get()])].slice(0, RECENT_COUNT));
}

export function readColor(typed: string): Reading<string> {
  const digits = plainText(typed).replace(/^(#+|0x)|;$/gi, '');
  if (/[^0-9a-f]/i.test(digits)) {
    return { problem: 'A hex colour has only the digits 0–9 and letters A–F, like #f4efe6.' };
  }
  if (digits.length === 3 || digits.length === 6) return { value: colord(`#${digits}`).toHex() };
  return {
    problem: 'A hex colour has 3 or 6 characters, like #fff or #f4efe6.',
    isUnfinished: digits.length < 6,
  };
}
