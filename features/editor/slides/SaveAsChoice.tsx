import { ChipChoice } from '@/components/Chip';

import { field } from '../editable';
import { useEditing } from '../editing';

const OUTCOMES = [
  { value: true, label: 'Separate posts' },
  { value: false, label: 'One carousel' },
];

/** Only for photos that are framed together. */
export function SaveAsChoice() {
  const { editor, post } = useEditing();
  if (editor.way !== 'frame' || post.value.parts.length < 2) return null;
  return (
    <ChipChoice
      label="Save as"
      options={OUTCOMES}
      {...field(post, 'isSeparate')}
      value={!!post.value.isSeparate}
    />
  );
}
