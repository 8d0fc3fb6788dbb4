import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Controls } from '@/components/Controls';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ToastSpacer } from '@/components/Toast';
import { useIsKeyboardUp } from '@/components/useIsKeyboardUp';
import { FirstComment } from '@/features/captions/FirstComment';
import { WordsEditor } from '@/features/captions/WordsEditor';
import { returnToGrid } from '@/features/navigation/returnToGrid';
import { PlaceholderActionRow } from '@/features/placeholders/PlaceholderActionRow';
import { isPlaceholder } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';
import { usePlan } from '@/lib/storage/planStore';

import { DatedByline } from './DatedByline';
import { NoteField } from './NoteField';
import { OtherVersionNotices } from './OtherVersion';
import { PostActionRow } from './PostActionRow';
import { PostByline } from './PostByline';
import { PostMenu } from './PostMenu';
import { PostSlides } from './PostSlides';
import { PostStepper } from './PostStepper';

export function PostScreen() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const post = usePlan((plan) => plan.post.get(id));
  // A post deleted from this screen stays in view while the screen slides away.
  const [leaving, setLeaving] = useState<Post>();
  const shown = post ?? leaving;
  if (shown) return <PostDetail post={shown} onDelete={() => setLeaving(post)} />;
  return (
    <Screen>
      <Header title="Post" />
      <EmptyState
        icon="image-outline"
        title="This post is gone"
        message="It was deleted, or combined with another."
      >
        <Button label="Back to the grid" onPress={returnToGrid} />
      </EmptyState>
    </Screen>
  );
}

function PostDetail({ post, onDelete }: { post: Post; onDelete: () => void }) {
  const isTyping = useIsKeyboardUp();
  return (
    <Screen>
      <Header title={post.status === 'planned' ? 'Planned post' : 'Posted'}>
        {isTyping ? (
          <Button compact kind="quiet" label="Done" onPress={Keyboard.dismiss} />
        ) : (
          <PostStepper post={post} />
        )}
      </Header>
      {/* Each post starts at its top and its first slide, with undo steps of its own. */}
      <View key={post.id} testID="post-page" style={styles.page}>
        <Controls>
          {post.status === 'planned' && !post.isAside ? (
            <DatedByline post={post} />
          ) : (
            <PostByline post={post} />
          )}
          <PostSlides id={post.id} parts={post.parts} />
          {isPlaceholder(post) ? (
            <PlaceholderActionRow post={post} />
          ) : (
            <PostActionRow post={post} />
          )}
          <OtherVersionNotices post={post} />
          <WordsEditor post={post} field="caption" />
          <FirstComment post={post} />
          <NoteField post={post} />
          <PostMenu post={post} onDelete={onDelete} />
          <ToastSpacer />
        </Controls>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
