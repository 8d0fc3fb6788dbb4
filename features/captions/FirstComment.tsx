import { useState } from 'react';

import { Row } from '@/components/Row';
import type { Post } from '@/lib/plan/records';

import { WordsEditor } from './WordsEditor';

/** Most posts have none, so it stays one line until it is wanted. */
export function FirstComment({ post }: { post: Post }) {
  // Once it is open, clearing its text doesn't take it away from under the caret.
  const [isOpen, setIsOpen] = useState(false);
  const open = () => setIsOpen(true);
  return isOpen || post.firstComment ? (
    <WordsEditor post={post} field="firstComment" autoFocus={!post.firstComment} onFocus={open} />
  ) : (
    <Row
      icon="chatbubble-outline"
      label="Add a first comment"
      testID="add-comment"
      onPress={open}
    />
  );
}
