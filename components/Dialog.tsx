import { Button } from './Button';
import { DialogCard } from './DialogCard';
import { useDialogs } from './dialogs';

/** Shows the oldest question that waits for an answer. Mounted once, at the root. */
export function Dialog() {
  const question = useDialogs(({ waiting }) => waiting[0]);
  if (!question) return null;
  return (
    <DialogCard
      level="question"
      title={question.title}
      message={question.message}
      onDismiss={() => question.answer()}
    >
      {question.choices.map(({ label, kind, testID }, index) => (
        <Button key={label} {...{ label, kind, testID }} onPress={() => question.answer(index)} />
      ))}
    </DialogCard>
  );
}
