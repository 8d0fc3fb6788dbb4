import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Field } from '@/components/Field';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { themed } from '@/components/theme';
import { PAGE_PADDING } from '@/constants/theme';
import { CaptionEditor } from '@/features/captions/CaptionEditor';
import { returnToGrid } from '@/features/navigation/returnToGrid';
import { slidesOf } from '@/lib/plan/queries';
import type { Post } from '@/lib/plan/records';
import { usePlan } from '@/lib/storage/planStore';

import { editorOf, EDITORS, openInEditor } from './editors';
import { changeStatus, saveSlides, writeNote } from './postActions';
import { PostMenu } from './PostMenu';
import { PostSlides } from './PostSlides';
import { useIsKeyboardUp } from './useIsKeyboardUp';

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
  const page = useRef<ScrollView>(null);
  const fieldTops = useRef({ caption: 0, note: 0 });
  const focused = useRef<'caption' | 'note'>(null);
  const editor = editorOf(post);
  const isPlanned = post.status === 'planned';

  // The page shrinks when the keyboard rises, which can leave the field under it.
  function revealField() {
    if (!isTyping || !focused.current) return;
    page.current?.scrollTo({ y: fieldTops.current[focused.current] - 8 });
  }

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
      <ScrollView
        ref={page}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
        onLayout={revealField}
      >
        <PostSlides post={post} />
        <View onLayout={({ nativeEvent }) => (fieldTops.current.caption = nativeEvent.layout.y)}>
          <CaptionEditor
            post={post}
            onFocus={() => (focused.current = 'caption')}
            onBlur={() => (focused.current = null)}
          />
        </View>
        <View onLayout={({ nativeEvent }) => (fieldTops.current.note = nativeEvent.layout.y)}>
          <Field
            label="Scheduled note"
            testID="note-input"
            placeholder="Friday evening, after the opening"
            value={post.scheduledNote ?? ''}
            onChangeText={(note) => void writeNote(post.id, note)}
            onFocus={() => (focused.current = 'note')}
            onBlur={() => (focused.current = null)}
          />
        </View>
        <PostMenu post={post} onDelete={onDelete} />
      </ScrollView>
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
    body: { padding: PAGE_PADDING, paddingTop: 0, gap: 16 },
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
