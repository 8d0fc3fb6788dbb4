import { readNumber } from '../readNumber';

const range = { min: 2, max: 40 };

test.each([
  '10',
  ' 10 ',
  '１０',
  '10px',
  '10 PX',
  '10 pt',
  '+10',
  '010',
  '10.0',
  '10,00',
  '١٠',
  '۱۰',
  '\u200e10',
])('%j is ten', (typed) => expect(readNumber(typed, range)).toEqual({ value: 10 }));

test.each(['', '1', '41', '-5', '10.5', '10.000', '1e1', '0x10', 'ten', '10cm'])(
  '%j is refused with the range',
  (typed) => expect(readNumber(typed, range).problem).toBe('Enter a whole number from 2 to 40.'),
);

test('only a number that more digits could mend counts as unfinished', () => {
  const unfinished = ['', '1', '41', 'x'].map((typed) => readNumber(typed, range).isUnfinished);
  expect(unfinished).toEqual([true, true, false, false]);
});

test('tenths count only in a range that has them', () => {
  const whole = { min: -20, max: 20 };
  const fine = { ...whole, step: 0.1 };
  expect(['2.5', '−0,4°', '3'].map((typed) => readNumber(typed, fine).value)).toEqual([
    2.5, -0.4, 3,
  ]);
  expect(readNumber('2.55', fine)).toHaveProperty('problem');
  expect(readNumber('2.5', whole)).toHaveProperty('problem');
});
