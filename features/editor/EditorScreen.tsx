import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { tell } from '@/components/dialogs';
import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { FieldProblems } from '@/components/useTypedValue';

import { Controls } from './Controls';
import type { Editor } from './openEditor';
import { TileGuideToggle } from './TileGuide';
import { useIsKeyboardUp } from './useIsKeyboardUp';

interface Props<Value> {
  editor: Editor<Value>;
  title: string;
  /** Stays in view above the controls. */
  picture: ReactNode;
  /** Icon buttons that stand beside undo and redo. */
  tools?: ReactNode;
  /** A warning under the picture. */
  notice?: string;
  /** Shown in the warning's place while there is none. */
  hint?: string;
  /** Stays above the controls while they scroll. */
  tabs?: ReactNode;
  /** Which of them is open: each starts scrolled to its top. */
  tab?: string;
  /** The controls then take only the room that they need, and the picture the rest. */
  hasFewControls?: boolean;
  /** Without controls, the picture takes the whole page. */
  children?: ReactNode;
}

/** The page that every editor shares. */
export function EditorScreen<Value>(props: Props<Value>) {
  const { editor, title, picture, tools, notice, hint, tabs, tab, children } = props;
  const styles = useStyles();
  const { draft } = editor;
  const canUndo = useStore(draft.history, ({ past }) => past.length > 0);
  const canRedo = useStore(draft.history, ({ future }) => future.length > 0);
  const [problems] = useState(() => new Map<string, string>());
  const isTyping = useIsKeyboardUp();

  function save() {
    if (problems.size > 0) return tell('Not saved yet', [...problems.values()].join('\n'));
    return editor.save();
  }

  if (editor.isOrphan) return <Redirect href="/create" />;
  return (
    <Screen>
      <Header title={title}>
        {!!children && <TileGuideToggle />}
        <Button
          compact
          label={editor.fixedRatio ? 'Done' : 'Save'}
          testID="editor-save"
          onPress={save}
        />
      </Header>
      <View style={styles.picture}>
        {picture}
        <View role={notice ? 'alert' : undefined} style={styles.note}>
          {!!notice && <Icon name="warning" size={16} color="danger" />}
          <Typography
            variant="note"
            color={notice ? 'ink' : 'secondary'}
            centered
            maxFontSizeMultiplier={1.3}
            style={styles.words}
          >
            {notice ?? hint}
          </Typography>
        </View>
      </View>
      <View style={styles.toolbar}>
        <IconButton
          icon="arrow-undo-outline"
          label="Undo"
          disabled={!canUndo}
          onPress={draft.undo}
        />
        <IconButton
          icon="arrow-redo-outline"
          label="Redo"
          disabled={!canRedo}
          onPress={draft.redo}
        />
        <View style={styles.tools}>
          {isTyping ? (
            <IconButton
              icon="checkmark"
              label="Hide keyboard"
              color="accent"
              onPress={Keyboard.dismiss}
            />
          ) : (
            tools
          )}
        </View>
      </View>
      {!!children && (
        <View style={props.hasFewControls ? styles.shortPanel : styles.panel}>
          {!isTyping && tabs}
          <FieldProblems value={problems}>
            <Controls key={tab}>{children}</Controls>
          </FieldProblems>
        </View>
      )}
    </Screen>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    picture: { flex: 6, marginTop: 4, backgroundColor: colors.stone },
    note: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: 24,
      paddingHorizontal: 8,
      paddingBottom: 6,
    },
    words: { flexShrink: 1 },
    toolbar: {
      flexDirection: 'row',
      paddingHorizontal: 6,
      borderBottomWidth: 1,
      borderBottomColor: colors.rule,
    },
    tools: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
    shortPanel: { maxHeight: '45%' },
    // Holds the tallest field, even above the keyboard of a small phone.
    panel: { flex: 4.5, minHeight: 156 },
  }),
);
