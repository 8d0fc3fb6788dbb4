import { useState } from 'react';
import { Platform, StyleSheet, type TextInputProps, View } from 'react-native';

import { Button } from '@/components/Button';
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
import { reviewCaption, withLine } from './captionText';
import { Snippets } from './Snippets';

const FIELDS = {
  caption: { title: 'Caption', name: 'caption', handle: 'caption', empty: '' },
  firstComment: {
    title: 'First comment',
    name: 'first comment',
    handle: 'comment',
    empty: undefined,
  },
} as const;

interface Props extends Pick<TextInputProps, 'autoFocus' | 'onFocus'> {
  post: Post;
  field: keyof typeof FIELDS;
}

/** A post's caption or first comment, saved as it is typed. */
export function WordsEditor({ post, field, ...input }: Props) {
  const { title, name, handle, empty } = FIELDS[field];
  const text = post[field] ?? '';
  const [sheet, setSheet] = useState<'ideas' | 'snippets'>();
  const close = () => setSheet(undefined);
  const { run, leave } = useVisit();
  const { count, problem, hint } = reviewCaption(text);

  const write = (label: string, words: string, visit?: string) =>
    commit(label, (plan) => updatePost(plan, post.id, { [field]: words || empty }), visit);

  const insertAs = (label: string) => (line: string) => {
    close();
    return write(label, withLine(text, line));
  };

  async function copy() {
    await copyText(text);
    notify(`${title} copied`);
  }

  return (
    <View style={styles.editor}>
      <View style={styles.heading}>
        <Typography variant="label" color="title">
          {title}
        </Typography>
        <Typography
          testID={`${handle}-count`}
          variant="note"
          color={problem ? 'danger' : 'secondary'}
        >
          {count}
        </Typography>
        <Button
          compact
          kind="quiet"
          icon="copy-outline"
          label="Copy"
          aria-label={`Copy ${name}`}
          testID={`copy-${handle}`}
          disabled={text.trim() === ''}
          style={styles.copy}
          onPress={copy}
        />
      </View>
      <InputBox
        multiline
        aria-label={title}
        testID={`${handle}-input`}
        placeholder={`Write a ${name}`}
        value={text}
        onChangeText={(words) => void write(`edit ${name}`, words, run)}
        onBlur={leave}
        style={[styles.input, field === 'firstComment' && styles.short]}
        {...input}
      />
      <FieldError message={problem} />
      {!!hint && (
        <Typography role="status" variant="note" color="secondary">
          {hint}
        </Typography>
      )}
      <View style={styles.actions}>
        {field === 'caption' && (
          <Chip
            label="Caption ideas"
            icon="sparkles-outline"
            testID="caption-ideas"
            onPress={() => setSheet('ideas')}
          />
        )}
        <Chip
          label="Snippets"
          icon="bookmark-outline"
          aria-label={`Snippets for the ${name}`}
          testID={`${handle}-snippets`}
          onPress={() => setSheet('snippets')}
        />
      </View>
      <Sheet title="Caption ideas" isOpen={sheet === 'ideas'} onClose={close}>
        <CaptionIdeas onChoose={insertAs('add caption idea')} />
      </Sheet>
      <Sheet title="Snippets" isOpen={sheet === 'snippets'} onClose={close}>
        <Snippets profileId={post.profileId} onChoose={insertAs('add snippet')} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 6, marginBottom: 6 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    marginBottom: -6,
  },
  copy: { marginStart: 'auto', paddingHorizontal: 0, gap: 6 },
  // A long text scrolls inside its box, which then always fits above the keyboard.
  input: { maxHeight: 200, ...Platform.select<object>({ web: { fieldSizing: 'content' } }) },
  short: { minHeight: 68 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 2 },
});
