import { act, renderHook } from '@testing-library/react-native';
import { useState } from 'react';

import { readNumber } from '../readNumber';
import { useTypedValue } from '../useTypedValue';

function borderField() {
  const { result } = renderHook(() => {
    const [value, onChange] = useState(10);
    const read = (typed) => readNumber(typed, { min: 0, max: 40 });
    return { value, ...useTypedValue({ label: 'Border', value, onChange, read }) };
  });
  return {
    type: (...texts) => texts.forEach((text) => act(() => result.current.input.onChangeText(text))),
    leave: () => act(() => result.current.input.onBlur()),
    state: () => [result.current.value, result.current.input.value, result.current.error],
  };
}

const REFUSAL = 'Enter a whole number from 0 to 40.';

test('refused text restores the value from before the typing, not one passed on the way', () => {
  const field = borderField();
  field.type('4');
  expect(field.state()).toEqual([4, '4', undefined]);
  field.type('41');
  expect(field.state()).toEqual([10, '41', REFUSAL]);

  field.type('4', '40');
  field.leave();
  field.type('4', '');
  field.leave();
  expect(field.state()).toEqual([40, '', REFUSAL]);
});
