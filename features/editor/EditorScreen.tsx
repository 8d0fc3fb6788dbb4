import { useLocalSearchParams } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { describeError, tell } from '@/components/dialogs';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useIsKeyboardUp } from '@/components/useIsKeyboardUp';
import { type FieldProblem, FieldProblems } from '@/components/useTypedValue';

import { addParts } from './adding';
import { ChoosePhoto } from './ChoosePhoto';
import { type Editor, openEditor } from './openEditor';
import { changedBetween } from './selection';
import { useEditor } from './useEditor';
import { type WayName, WAYS } from './ways';
import { Workbench } from './Workbench';

/** The one editor. The name of its route is the way in. */
export function EditorScreen() {
  const way = useRoute().name as WayName;
  const { post, combine } = useLocalSearchParams<{ post?: string; combine?: string }>();
  const [editor, refusal] = useMemo(() => {
    try {
      return [openEditor(way, { post, combine })];
    } catch (error) {
      return [undefined, describeError(error)];
    }
  }, [way, post, combine]);
  if (editor) return <OpenEditor editor={editor} />;
  return (
    <Screen>
      <Header title={WAYS[way].title} />
      <EmptyState
        icon="lock-closed-outline"
        title="This can’t be edited here"
        message={refusal ?? ''}
      />
    </Screen>
  );
}

function OpenEditor({ editor }: { editor: Editor }) {
  useEditor(editor);
  const { history, way } = editor;
  const { value: draft, past, future } = useStore(history.steps);
  const [problems] = useState(() => new Map<string, FieldProblem>());
  const [first] = draft.parts;

  async function save() {
    const [problem] = problems.values();
    if (!problem) return editor.save();
    await tell('Not saved yet', problem.words);
    problem.focus();
  }

  const travel = (step: () => void) => () => {
    step();
    editor.select(changedBetween(draft, history.get()));
  };

  return (
    <Screen background="surface">
      <Header title={WAYS[way].title} isCrowded>
        <IconButton
          repeatable
          icon="arrow-undo-outline"
          label="Undo"
          disabled={past.length === 0}
          onPress={travel(history.undo)}
        />
        {useIsKeyboardUp() ? (
          <IconButton
            icon="checkmark"
            label="Hide keyboard"
            color="accent"
            onPress={Keyboard.dismiss}
          />
        ) : (
          <IconButton
            repeatable
            icon="arrow-redo-outline"
            label="Redo"
            disabled={future.length === 0}
            onPress={travel(history.redo)}
          />
        )}
        <Button compact label="Save" testID="editor-save" onPress={save} />
      </Header>
      <FieldProblems value={problems}>
        {first ? (
          <Workbench {...{ editor, draft, first }} />
        ) : (
          <ChoosePhoto {...WAYS[way].asks} onPress={() => addParts(editor, WAYS[way])} />
        )}
      </FieldProblems>
    </Screen>
  );
}
