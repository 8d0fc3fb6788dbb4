import { Field } from '@/components/Field';
import { useVisit } from '@/components/useVisit';
import type { Post } from '@/lib/plan/records';

import { writeNote } from './postActions';

export function NoteField({ post }: { post: Post }) {
  const { run, leave } = useVisit();
  return (
    <Field
      label="Scheduled note"
      testID="note-input"
      placeholder="Friday evening, after the opening"
      value={post.scheduledNote ?? ''}
      onChangeText={(note) => void writeNote(post.id, note, run)}
      onBlur={leave}
    />
  );
}
