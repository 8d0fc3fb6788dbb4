import { useEffect, useState } from 'react';
import { z } from 'zod';

import { localRecord } from '@/lib/storage/localRecord';

import { Notice } from './Notice';
import { useLift } from '../drag/lift';

const wasShown = localRecord('local:drag-hint', z.boolean(), false);

/** Says how to drag, once: from when additions first give a grid two posts, until a drag ends. */
export function DragHint({ postCount, isHidden }: { postCount: number; isHidden: boolean }) {
  const [countAtLaunch] = useState(postCount);
  const [isDue, setDue] = useState(() => !wasShown.get());
  const isShown = isDue && !isHidden && postCount > Math.max(1, countAtLaunch);

  useEffect(() => {
    if (isShown) void wasShown.set(true);
  }, [isShown]);
  useEffect(() => useLift.subscribe((lift, before) => before && !lift && setDue(false)), []);

  if (!isShown) return null;
  return (
    <Notice
      message="Hold a photo, then drag it into place."
      hideLabel="Hide the hint"
      onHide={() => setDue(false)}
    />
  );
}
