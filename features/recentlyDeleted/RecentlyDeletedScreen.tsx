import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ToastSpacer } from '@/components/Toast';
import { Typography } from '@/components/Typography';
import { KEPT_DAYS } from '@/constants/limits';
import { PAGE_PADDING } from '@/constants/theme';
import { openPost } from '@/features/grid/gridActions';
import { OtherVersionSheet } from '@/features/post/OtherVersion';
import { byPlace } from '@/lib/plan/places';
import type { Kept } from '@/lib/plan/records';
import { currentPlan, usePlan } from '@/lib/storage/planStore';

import { deleteAllKept, restorePost } from './keptActions';
import { KeptRow } from './KeptRow';

const ABOUT = `Deleted posts, and work that another device or a backup overwrote, stay on this device for ${KEPT_DAYS} days.`;

const latestFirst = (a: Kept, b: Kept) => b.keptAt - a.keptAt || byPlace(a.post, b.post);
const idOf = (kept: Kept | undefined, index: number) => kept?.id ?? String(index);

export function RecentlyDeletedScreen() {
  const table = usePlan((plan) => plan.kept);
  const items = useMemo(() => [...table.values()].sort(latestFirst), [table]);
  const [now] = useState(Date.now);
  const [compared, setCompared] = useState<Kept>();

  // Nothing in a living post is replaced before the person has seen it.
  const restore = useCallback(
    (kept: Kept) => (currentPlan().post.has(kept.post.id) ? setCompared(kept) : restorePost(kept)),
    [],
  );
  const renderItem = useCallback(
    ({ item }: { item: Kept }) => <KeptRow kept={item} now={now} onRestore={restore} />,
    [now, restore],
  );

  return (
    <Screen background="surface">
      <Header title="Recently deleted">
        {items.length > 0 && (
          <IconButton icon="trash-outline" label="Delete all" onPress={deleteAllKept} />
        )}
      </Header>
      {items.length > 0 ? (
        <FlashList
          data={items}
          keyExtractor={idOf}
          renderItem={renderItem}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Typography variant="note" color="secondary" style={styles.about}>
              {ABOUT}
            </Typography>
          }
          ListFooterComponent={ToastSpacer}
        />
      ) : (
        <EmptyState icon="trash-outline" title="Nothing here" message={ABOUT} />
      )}
      {compared && (
        <OtherVersionSheet
          kept={compared}
          onClose={() => setCompared(undefined)}
          onUsed={() => openPost(compared.post.id)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: PAGE_PADDING },
  about: { paddingVertical: 8 },
});
