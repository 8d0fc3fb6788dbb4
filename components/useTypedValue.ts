import { createContext, useContext, useEffect, useId, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useVisit } from './useVisit';

/** What typed text means. An unfinished one may still become right, so it isn't pointed out yet. */
export type Reading<Value> = { value: Value } | { problem: string; isUnfinished?: boolean };

export interface FieldProblem {
  words: string;
  /** Goes to the field. */
  focus: () => void;
}

/** The problems of the fields inside a form, which reads them before it saves. */
export const FieldProblems = createContext<Map<string, FieldProblem> | null>(null);

/** Pasted and full-width text, as plain characters without spaces. */
export const plainText = (typed: string) => typed.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');

interface Options<Value> {
  label: string;
  value: Value;
  read: (typed: string) => Reading<Value>;
  /** `run` is the same for the keystrokes of one visit to the field. */
  onChange: (value: Value, run: string) => void;
  isInexact?: boolean;
}

/** Ties a text input to a value. Good text counts as it is typed; bad text stays, with why. */
export function useTypedValue<Value>({ label, value, read, onChange, isInexact }: Options<Value>) {
  const id = useId();
  const ref = useRef<TextInput>(null);
  const problems = useContext(FieldProblems);
  const { run, leave } = useVisit();
  const [typed, setTyped] = useState<{
    text: string;
    value: Value;
    before: Value;
    run: string;
  }>();
  // A slider, a swatch or undo has changed the value since.
  if (typed && typed.value !== value && !(isInexact && typed.run === run)) setTyped(undefined);

  const reading = typed && read(typed.text);
  const fault = reading && 'problem' in reading ? reading : undefined;
  const problem = fault?.problem;

  useEffect(() => {
    if (!problem) return;
    problems?.set(id, { words: `${label}: ${problem}`, focus: () => ref.current?.focus() });
    return () => void problems?.delete(id);
  }, [id, label, problem, problems]);

  return {
    error: fault?.isUnfinished && typed?.run === run ? undefined : problem,
    forget: () => setTyped(undefined),
    input: {
      ref,
      'aria-label': label,
      value: typed?.text ?? String(value),
      onChangeText(text: string) {
        const before = typed?.run === run ? typed.before : value;
        const outcome = read(text);
        // A refused "41" must not leave the 4 that counted on the way.
        const next = 'value' in outcome ? outcome.value : before;
        setTyped({ text, value: next, before, run });
        if ('value' in outcome || next !== value) onChange(next, run);
      },
      onBlur() {
        leave();
        if (!fault) setTyped(undefined);
      },
    },
  };
}
