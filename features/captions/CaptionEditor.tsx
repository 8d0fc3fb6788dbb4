import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { FieldError, InputBox } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { notify } from '@/components/Toast';
import { Typography } from '@/components/Typography';
import { useVisit } from '@/components/useVisit';
import { copyText } from '@/lib/device/clipboard';
import { updatePost } from '@/lib/plan/postEdits';
import type { Post } from '@/lib/plan/records';
import { commit } from '@/lib/storage/planStore';

import { CaptionIdeas } from './CaptionIdeas';
import { reviewCaption, withIdea } from './captionText';

/** A post's caption, saved as it is typed. */
export function CaptionEditor({ post: { id, caption } }: { post: Post }) {
  const [areIdeasOpen, setAreIdeasOpen] = useState(false);
  const { run, leave } = useVisit();
  const { count, problem, hint } = reviewCaption(caption);

  const type = (text: string) =>
    void commit('edit caption', (plan) => updatePost(plan, id, { caption: text }), run);

  function insert(idea: string) {
    setAreIdeasOpen(false);
    return commit('add caption idea', (plan) =>
      updatePost(plan, id, { caption: withIdea(caption, idea) }),
    );
  }

  async function copy() {
    await copyText(caption);
    notify('Caption copied');
  }

  return (
    <View style={styles.editor}>
      <View style={styles.heading}>
        <Typography variant="label" color="title">
          Caption
        </Typography>
        <Typography testID="caption-count" variant="note" color={problem ? 'danger' : 'secondary'}>
          {count}
        </Typography>
      </View>
      <InputBox
        multiline
        aria-label="Caption"
        testID="caption-input"
        placeholder="Write a caption"
        value={caption}
        onChangeText={type}
        onBlur={leave}
        style={styles.input}
      />
      <FieldError message={problem} />
      {!!hint && (
        <Typography role="status" variant="note" color="secondary">
          {hint}
        </Typography>
      )}
      <View style={styles.actions}>
        <Chip
          label="Caption ideas"
          icon="sparkles-outline"
          testID="caption-ideas"
          style={styles.action}
          onPress={() => setAreIdeasOpen(true)}
        />
        <Chip
          label="Copy caption"
          icon="copy-outline"
          testID="copy-caption"
          disabled={caption.trim() === ''}
          style={styles.action}
          onPress={copy}
        />
      </View>
      <Sheet title="Caption ideas" isOpen={areIdeasOpen} onClose={() => setAreIdeasOpen(false)}>
        <CaptionIdeas onChoose={insert} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 6, marginVertical: 6 },
  heading: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  // A long caption scrolls inside its box, which then always fits above the keyboard.
  input: { maxHeight: 200, ...Platform.select<object>({ web: { fieldSizing: 'content' } }) },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 2 },
  action: { flexGrow: 1 },
});
