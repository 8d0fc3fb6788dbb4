import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Field } from '@/components/Field';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { themed } from '@/components/theme';
import { PAGE_PADDING } from '@/constants/theme';
import { CaptionEditor } from '@/features/captions/CaptionEditor';
import { Controls } from '@/features/editor/Controls';
import { useIsKeyboardUp } from '@/features/editor/useIsKeyboardUp';
import { returnToGrid } from '@/features/navigation/returnToGrid';
import { slidesOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';
import { usePlan } from '@/lib/storage/planStore';

import { editorOf, EDITORS, openInEditor } from './editors';
import { changeStatus, saveSlides, writeNote } from './postActions';
import { PostMenu } from './PostMenu';
import { PostSlides } from './PostSlides';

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
  const styles = useStyles();
  const isTyping = useIsKeyboardUp();
  const editor = editorOf(post);
  const isPlanned = post.status === 'planned';

  return (
    <Screen>
      <Header title={isPlanned ? 'Planned post' : 'Posted'}>
        {isTyping ? (
          <Button compact kind="quiet" label="Done" onPress={Keyboard.dismiss} />
        ) : (
          <Button
            compact
            kind="quiet"
            label={EDITORS[editor].verb}
            testID="edit-post"
            style={styles.edit}
            onPress={() => openInEditor(editor, post)}
          />
        )}
      </Header>
      <Controls>
        <PostSlides id={post.id} parts={post.parts} />
        <CaptionEditor post={post} />
        <Field
          label="Scheduled note"
          testID="note-input"
          placeholder="Friday evening, after the opening"
          value={post.scheduledNote ?? ''}
          onChangeText={(note) => void writeNote(post.id, note)}
        />
        <PostMenu post={post} onDelete={onDelete} />
      </Controls>
      {!isTyping && (
        <View style={styles.footer}>
          <Button
            kind="secondary"
            label={isPlanned ? 'Mark posted' : 'Mark planned'}
            testID="toggle-posted"
            style={styles.action}
            onPress={() => changeStatus(post, isPlanned ? 'posted' : 'planned')}
          />
          <Button
            label={slidesOf(post).length > 1 ? 'Save slides' : 'Save photo'}
            accessibilityHint="Saves to Photos"
            icon="download-outline"
            testID="save-slides"
            style={styles.action}
            onPress={() => saveSlides(post)}
          />
        </View>
      )}
    </Screen>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    edit: { paddingHorizontal: 10 },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 8,
      paddingHorizontal: PAGE_PADDING,
      paddingVertical: 10,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.rule,
    },
    action: { flexGrow: 1, paddingHorizontal: 12 },
  }),
);
