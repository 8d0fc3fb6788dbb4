import { SwitchRow } from '@/components/SwitchRow';

import { useEditing } from '../editing';

export function AllSlidesSwitch() {
  const { editor, post, selection } = useEditing();
  if (post.value.parts.length < 2) return null;
  return (
    <SwitchRow
      label="Apply to all slides"
      value={!!selection.isForAll}
      onChange={(isForAll) => editor.select({ isForAll })}
    />
  );
}
