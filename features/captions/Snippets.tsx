import { Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/dialogs';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { RADIUS } from '@/constants/theme';
import { commitWithUndo } from '@/features/undo/commitWithUndo';
import { newId } from '@/lib/device/crypto';
import { remove } from '@/lib/plan/plan';
import { saveSnippet, snippetsOf } from '@/lib/plan/snippets';
import { commit, usePlan } from '@/lib/storage/planStore';

import { reviewCaption } from './captionText';

/** With an `id`, it rewords that snippet. */
type Draft = { id?: string; text: string };

/** By profile. They outlive the sheet, so closing it loses nothing that was typed. */
const useDrafts = create<Record<string, Draft | undefined>>(() => ({}));

interface Props {
  profileId: string;
  onChoose: (text: string) => unknown;
}

/** The contents of the Snippets sheet. */
export function Snippets({ profileId, onChoose }: Props) {
  const styles = useStyles();
  const table = usePlan((plan) => plan.snippet);
  const snippets = snippetsOf(table, profileId);
  const draft = useDrafts((drafts) => drafts[profileId]);
  const setDraft = (next?: Draft) => useDrafts.setState({ [profileId]: next });

  if (draft || snippets.length === 0) {
    return (
      <SnippetForm
        {...{ profileId, setDraft }}
        draft={draft ?? { text: '' }}
        canLeave={snippets.length > 0}
      />
    );
  }
  return (
    <>
      {snippets.map(({ id, text }, index) => (
        <View key={id} style={styles.snippet}>
          <Tappable
            testID={`snippet-${index}`}
            accessibilityHint="Adds it on a new line"
            style={styles.text}
            onPress={() => onChoose(text)}
          >
            <Typography numberOfLines={3}>{text}</Typography>
          </Tappable>
          <IconButton
            icon="create-outline"
            color="secondary"
            label={`Edit snippet ${index + 1}`}
            onPress={() => setDraft({ id, text })}
          />
        </View>
      ))}
      <Button
        kind="secondary"
        icon="add"
        label="New snippet"
        testID="snippet-new"
        onPress={() => setDraft({ text: '' })}
      />
    </>
  );
}

interface FormProps {
  profileId: string;
  draft: Draft;
  canLeave: boolean;
  setDraft: (draft?: Draft) => void;
}

function SnippetForm({ profileId, draft, canLeave, setDraft }: FormProps) {
  const styles = useStyles();
  const { id } = draft;
  const text = draft.text.trim();
  const savedText = usePlan((plan) => plan.snippet.get(id ?? '')?.text ?? '');
  const { problem, hint } = reviewCaption(text);

  function leave() {
    Keyboard.dismiss();
    setDraft();
  }

  function save() {
    const snippet = { id: id ?? newId(), profileId, text, createdAt: Date.now() };
    void commit('save snippet', (plan) => saveSnippet(plan, snippet));
    leave();
  }

  function deleteIt(snippetId: string) {
    void commitWithUndo('delete snippet', 'Snippet deleted', () => [remove('snippet', snippetId)]);
    leave();
  }

  async function cancel() {
    const question = { title: 'Discard what you typed?', action: 'Discard', danger: true };
    if (text === savedText || (await askToConfirm(question))) leave();
  }

  return (
    <>
      <Field
        multiline
        label={id ? 'Edit snippet' : 'New snippet'}
        testID="snippet-input"
        placeholder="#filmphotography #35mm"
        value={draft.text}
        onChangeText={(typed) => setDraft({ id, text: typed })}
        error={problem}
        hint={hint ?? 'Hashtags or a sign-off that you use often on this profile.'}
        style={styles.input}
      />
      <Button label="Save snippet" testID="snippet-save" disabled={!text} onPress={save} />
      {!!id && <Button kind="danger" label="Delete snippet" onPress={() => deleteIt(id)} />}
      {canLeave && <Button kind="quiet" label="Cancel" onPress={cancel} />}
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    snippet: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingEnd: 4,
      borderRadius: RADIUS,
      backgroundColor: colors.field,
    },
    input: { maxHeight: 160 },
    text: { flex: 1, justifyContent: 'center', padding: 14 },
  }),
);
