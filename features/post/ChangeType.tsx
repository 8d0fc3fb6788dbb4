import { useState } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import type { EditorRoute } from '@/features/editor/storedDrafts';
import type { Post } from '@/lib/plan/records';

import { editorOf, EDITORS, openInEditor } from './editors';

const ROUTES = Object.keys(EDITORS) as EditorRoute[];

/** A row that names the post's type, and the sheet of the types it can become. */
export function ChangeType({ post }: { post: Post }) {
  const [isOpen, setIsOpen] = useState(false);
  const current = editorOf(post);

  function choose(route: EditorRoute) {
    setIsOpen(false);
    openInEditor(route, post);
  }

  return (
    <>
      <Row
        icon="swap-horizontal-outline"
        label="Change type"
        detail={EDITORS[current].type}
        testID="change-type"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Change type" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Typography color="secondary">
          The post keeps its caption and its place. Nothing changes until you save.
        </Typography>
        <View>
          {ROUTES.filter((route) => route !== current).map((route) => (
            <Row
              key={route}
              icon={EDITORS[route].icon}
              label={EDITORS[route].type}
              onPress={() => choose(route)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
