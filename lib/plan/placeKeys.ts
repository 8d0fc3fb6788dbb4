// Places that are made from a number, and not from their neighbours.
import { BASE_62_DIGITS } from 'fractional-indexing';

/** A key that sorts earlier the greater the number. Its first letter says how many digits follow. */
export function descendingKey(head: 'S' | 'd', number: number) {
  const base = BASE_62_DIGITS.length;
  const digits = Array.from({ length: head === 'S' ? 8 : 4 }, (_, power) =>
    BASE_62_DIGITS.charAt(base - 1 - (Math.floor(number / base ** power) % base)),
  );
  return head + digits.reverse().join('');
}

/** Above every place that was made earlier, on any phone. */
export const placeOnTopAt = (time: number) => descendingKey('S', time);
