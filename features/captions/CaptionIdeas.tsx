import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { ChipChoice } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Row } from '@/components/Row';
import { SwitchRow } from '@/components/SwitchRow';
import { themed } from '@/components/theme';
import { RADIUS } from '@/constants/theme';
import { localRecord } from '@/lib/storage/localRecord';

import { createIdeaWriter } from './ideas';
import { MAX_KEYWORDS, readKeywords } from './keywords';

const TONES = [
  { value: 'casual', label: 'Casual' },
  { value: 'minimal', label: 'Minimal' },
  { value: 'playful', label: 'Playful' },
] as const;

const voiceSchema = z.object({
  tone: z.literal(TONES.map(({ value }) => value)),
  hasEmoji: z.boolean(),
});
type Voice = z.infer<typeof voiceSchema>;

const lastVoice = localRecord<Voice>('local:caption-voice', voiceSchema, {
  tone: 'casual',
  hasEmoji: false,
});
const writeIdeas = createIdeaWriter();

/** The contents of the Caption ideas sheet. */
export function CaptionIdeas({ onChoose }: { onChoose: (idea: string) => unknown }) {
  const styles = useStyles();
  const voice = lastVoice.useValue();
  const [typed, setTyped] = useState('');
  const [ideas, setIdeas] = useState<string[]>([]);
  const { keywords, problem } = readKeywords(typed);

  function generate() {
    if (problem) return setIdeas([]);
    Keyboard.dismiss();
    setIdeas(writeIdeas({ ...lastVoice.get(), keywords }));
  }

  function changeVoice(change: Partial<Voice>) {
    void lastVoice.set({ ...voice, ...change });
    if (ideas.length > 0) generate();
  }

  return (
    <>
      <ChipChoice
        label="Tone"
        options={TONES}
        value={voice.tone}
        onChange={(tone) => changeVoice({ tone })}
      />
      <Field
        label="Keywords (optional)"
        testID="keywords-input"
        placeholder="beach, golden hour"
        autoCapitalize="none"
        returnKeyType="go"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={generate}
        error={problem}
        hint={`Up to ${MAX_KEYWORDS}, with commas between. They stay on this device.`}
      />
      <SwitchRow
        label="Emoji"
        value={voice.hasEmoji}
        onChange={(hasEmoji) => changeVoice({ hasEmoji })}
      />
      <Button
        label={ideas.length > 0 ? 'More ideas' : 'Suggest captions'}
        kind={ideas.length > 0 ? 'secondary' : 'primary'}
        testID="generate-ideas"
        onPress={generate}
      />
      <View aria-live="polite" style={styles.ideas}>
        {ideas.map((idea, index) => (
          <Row
            key={idea}
            testID={`idea-${index}`}
            label={idea}
            accessibilityHint="Adds it to the caption"
            style={styles.idea}
            onPress={() => onChoose(idea)}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    ideas: { gap: 8 },
    idea: { paddingHorizontal: 14, borderRadius: RADIUS, backgroundColor: colors.field },
  }),
);
