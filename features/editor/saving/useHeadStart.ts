import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { originalsNeededBy } from '@/lib/canvas/sceneOf';
import type { Draft } from '@/lib/plan/draft';
import { painter } from '@/lib/render/painter';

import type { Editor } from '../openEditor';

const firstOriginalOf = ({ value: { parts } }: { value: Draft }) =>
  parts[0] && originalsNeededBy(parts[0].composition)[0];

/** Gets the painter ready for Save while the person is still picking photos, or looking at them. */
export function useHeadStart({ history }: Editor) {
  const original = useStore(history.steps, useShallow(firstOriginalOf));
  useEffect(() => painter.warmUp(), []);
  useEffect(() => {
    painter.keepDecoded(original);
    return () => painter.keepDecoded();
  }, [original]);
}
