import { useState } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import { openInEditor, WAY_NAMES, type WayName, wayOf, WAYS } from '@/features/editor/ways';
import type { Post } from '@/lib/plan/records';

/** A row that names the post's type, and the sheet of the types it can become. */
export function ChangeType({ post }: { post: Post }) {
  const [isOpen, setIsOpen] = useState(false);
  const current = wayOf(post);

  if (current === 'banner') return null;

  function choose(way: WayName) {
    setIsOpen(false);
    openInEditor(way, [post.id]);
  }

  return (
    <>
      <Row
        icon="swap-horizontal-outline"
        label="Change type"
        detail={WAYS[current].type}
        testID="change-type"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Change type" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Typography color="secondary">
          The post keeps its caption and its place. Nothing changes until you save.
        </Typography>
        <View>
          {WAY_NAMES.filter((way) => way !== current && WAYS[way].adopt).map((way) => (
            <Row
              key={way}
              icon={WAYS[way].icon}
              label={WAYS[way].type}
              onPress={() => choose(way)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
