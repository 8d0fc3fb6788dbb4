import { usePlanStore } from '@/lib/storage/planStore';

/** Background work waits for this, so that it never stutters or shifts a tile being dragged. */
export const afterDrag = () =>
  new Promise<void>((resolve) => {
    if (!usePlanStore.getState().isDragging) return resolve();
    const stop = usePlanStore.subscribe(({ isDragging }) => {
      if (isDragging) return;
      stop();
      resolve();
    });
  });
