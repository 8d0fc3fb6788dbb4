import { useEffect, useMemo } from 'react';

import { gridOf } from '@/lib/plan/queries';
import { batchesOf } from '@/lib/plan/recolouring';
import { usePlan } from '@/lib/storage/planStore';

import { reasonToSkip, skippedAmong } from './skipping';
import { type ColourTool, endTrial, startTrial, useColourTrial } from './trial';

/** Runs a trial on some posts for as long as it is mounted, and follows edits of them. */
export function useTrial(profileId: string, ids: ReadonlySet<string>, firstTool: ColourTool) {
  const posts = usePlan((plan) => gridOf(plan, profileId));
  const batches = useMemo(() => batchesOf(posts, ids), [posts, ids]);
  // Only a look can change which files are needed.
  const look = useColourTrial(({ base }) => (base?.tool === 'looks' ? base.treat : undefined));

  useEffect(() => {
    startTrial(firstTool);
    return endTrial;
  }, [firstTool]);

  useEffect(() => {
    let isCurrent = true;
    useColourTrial.setState({ batches });
    const treat = look ?? ((same) => same);
    const surveys = batches.map((batch) =>
      reasonToSkip(batch, treat).catch(() => 'missing' as const),
    );
    void Promise.all(surveys).then((reasons) => {
      if (!isCurrent) return;
      const tried = batches.filter((_, index) => !reasons[index]).flat();
      useColourTrial.setState({
        skipped: skippedAmong(batches, reasons),
        tried: new Set(tried.map(({ id }) => id)),
      });
    });
    return () => void (isCurrent = false);
  }, [batches, look, firstTool]);
}
