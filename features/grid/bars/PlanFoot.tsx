import { IconButton } from '@/components/IconButton';
import { countOf } from '@/components/wording';
import type { Feed } from '@/lib/plan/feed';

import { NextUp } from './NextUp';
import { SetAsideTarget } from '../tray/SetAsideTarget';
import { Tray } from '../tray/Tray';
import { showTray, useIsTrayOpen } from '../tray/trayState';

/** The next post, or in its place the open tray. */
export function PlanFoot({ feed: { queue, aside } }: { feed: Feed }) {
  const isOpen = useIsTrayOpen();
  const [next] = queue;
  if (aside.length > 0 && (isOpen || !next)) return <Tray blocks={aside} canClose={!!next} />;
  if (!next) return null;
  return (
    <>
      <NextUp post={next}>
        {aside.length > 0 && (
          <IconButton
            icon="file-tray-full-outline"
            label={`Open the tray, ${countOf(aside.flat().length, 'post')} set aside`}
            testID="open-tray"
            onPress={() => showTray(true)}
          />
        )}
      </NextUp>
      <SetAsideTarget />
    </>
  );
}
