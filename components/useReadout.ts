import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

/** Shows passing text in an input while a slider moves. Only that input's field renders. */
export function useReadout() {
  const [text, show] = useState<string>();
  return { ref: useRef<TextInput>(null), text, show };
}
