import { useRef } from 'react';

/** Shows passing text in an input while a slider moves, without rendering. */
export function useReadout() {
  const ref = useRef<HTMLInputElement>(null);
  function show(text?: string) {
    if (ref.current && text !== undefined) ref.current.value = text;
  }
  return { ref, text: undefined, show };
}
