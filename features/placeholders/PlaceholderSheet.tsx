import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import { MAX_PLACEHOLDER_LENGTH } from '@/constants/limits';
import { ColorField } from '@/features/media/ColorField';
import type { Post } from '@/lib/plan/records';

import { inkOn, NEW_PLACEHOLDER, placeholderOf } from './placeholder';
import { savePlaceholder } from './placeholderActions';

interface Props {
  /** The placeholder being edited. */
  post?: Post;
  onClose: () => void;
}

export function PlaceholderSheet({ isOpen, ...form }: Props & { isOpen: boolean }) {
  return (
    <Sheet title="Placeholder" isOpen={isOpen} onClose={form.onClose}>
      <PlaceholderForm {...form} />
    </Sheet>
  );
}

function PlaceholderForm({ post, onClose }: Props) {
  const [first] = useState(() => (post ? placeholderOf(post) : NEW_PLACEHOLDER));
  const [color, setColor] = useState(first.color);
  const [words, setWords] = useState(first.words);
  const isTooLong = [...words.trim()].length > MAX_PLACEHOLDER_LENGTH;

  async function save() {
    if (await savePlaceholder({ color, words }, post)) onClose();
  }

  return (
    <>
      <View style={styles.row}>
        <View aria-hidden style={[styles.tile, { backgroundColor: color }]}>
          <Typography
            variant="small"
            centered
            allowFontScaling={false}
            numberOfLines={6}
            style={[styles.words, { color: inkOn(color) }]}
          >
            {words}
          </Typography>
        </View>
        <View style={styles.field}>
          <Field
            label="A few words"
            testID="placeholder-words"
            placeholder="Sunrise at the pier"
            value={words}
            onChangeText={setWords}
            error={isTooLong ? `A tile holds ${MAX_PLACEHOLDER_LENGTH} characters.` : undefined}
          />
        </View>
      </View>
      <ColorField
        label="Colour"
        testID="placeholder-color"
        value={color}
        photos={[]}
        onChange={setColor}
      />
      <Button
        label={post ? 'Save' : 'Add to the grid'}
        testID="placeholder-save"
        disabled={isTooLong}
        onPress={save}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  tile: { width: 75, height: 100, justifyContent: 'center', padding: 6, borderRadius: 6 },
  words: { fontSize: 8, lineHeight: 10 },
  field: { flex: 1 },
});
