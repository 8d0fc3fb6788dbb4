import { create } from 'zustand';

interface Choice<Value> {
  label: string;
  value: Value;
  kind?: 'primary' | 'secondary' | 'danger' | 'quiet';
  testID?: string;
}

interface Question<Value> {
  title: string;
  message?: string;
  choices: Choice<Value>[];
}

interface OpenQuestion extends Question<unknown> {
  /** Takes the index of the choice, or nothing when the dialog is dismissed. */
  answer: (index?: number) => void;
}

export const useDialogs = create(() => ({ waiting: [] as OpenQuestion[] }));

/** Resolves to the chosen value, or to undefined if the person backs out. */
export const ask = <const Value>(question: Question<Value>) =>
  new Promise<Value | undefined>((resolve) => {
    const open: OpenQuestion = {
      ...question,
      answer(index = -1) {
        useDialogs.setState(({ waiting }) => ({
          waiting: waiting.filter((other) => other !== open),
        }));
        resolve(question.choices[index]?.value);
      },
    };
    useDialogs.setState(({ waiting }) => ({ waiting: [...waiting, open] }));
  });

interface Confirmation {
  title: string;
  message?: string;
  action: string;
  danger?: boolean;
}

export async function askToConfirm({ action, danger, ...words }: Confirmation) {
  const answer = await ask({
    ...words,
    choices: [
      { label: action, value: true, kind: danger ? 'danger' : 'primary' },
      { label: 'Cancel', value: false, kind: 'quiet' },
    ],
  });
  return answer === true;
}

export async function tell(title: string, message?: string) {
  await ask({ title, message, choices: [{ label: 'OK', value: true }] });
}

const OUT_OF_SPACE = /quota|no space|ENOSPC|disk is full|out of space|enough space/i;

export function describeError(error: unknown) {
  if (OUT_OF_SPACE.test(String(error)))
    return 'The storage is full. Free some space and try again.';
  return error instanceof Error ? error.message : String(error);
}

export const showError = (error: unknown, title = 'That didn’t work') =>
  tell(title, describeError(error));
