import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Controls } from '@/components/Controls';
import { ToastRoom } from '@/components/Toast';
import { useIsKeyboardUp } from '@/components/useIsKeyboardUp';
import { SLIDE_WIDTH } from '@/constants/instagram';
import { type Draft, type DraftPart, inPart } from '@/lib/plan/draft';
import { withReadableText } from '@/lib/render/readableText';

import { useArranging } from './designs/useArranging';
import { EditingContext, editingOf } from './editing';
import { NoteLine } from './NoteLine';
import type { Editor } from './openEditor';
import { Overview } from './stage/Overview';
import { Stage } from './stage/Stage';
import { useTextBlocks } from './stage/useTextBlocks';
import { useZoom } from './stage/useZoom';
import { openToolOf, TOOLS, toolsFor } from './tools';
import { ToolStrip } from './ToolStrip';

/** What is under the stage has one height, so that nothing in it moves the picture. */
const benchHeight = (windowHeight: number) => Math.max(166, windowHeight * 0.31 - 10);
/** Holds the tallest field, even above the keyboard of a small phone. */
const TYPING_HEIGHT = 110;
/** On a lower window, text that is typed on the picture needs that room too. */
const ROOMY_WINDOW = 700;

interface Props {
  editor: Editor;
  draft: Draft;
  first: DraftPart;
}

/** The picture, one open panel, and the strip of tools. */
export function Workbench({ editor, draft, first }: Props) {
  const selection = useStore(editor.selection);
  const middle = useSharedValue(SLIDE_WIDTH / 2);
  const blockOf = useTextBlocks(draft);
  const part = draft.parts.find(({ key }) => key === selection.key) ?? first;
  const editing = editingOf(draft, part, { editor, selection, middle, blockOf });
  const tools = toolsFor(editing);
  const tool = openToolOf(tools, selection.tool);
  const { Panel } = TOOLS[tool];
  const zoom = useZoom(editing);
  const isKeyboardUp = useIsKeyboardUp();
  const { height } = useWindowDimensions();
  const typingHeight = selection.isTyping && height < ROOMY_WINDOW ? 0 : TYPING_HEIGHT;
  useArranging(editor, draft);

  useEffect(() => {
    for (const { key, composition } of draft.parts) {
      void withReadableText(composition).then((readable) => {
        const isCurrent = editor.history
          .get()
          .parts.some((each) => each.composition === composition);
        if (isCurrent && readable !== composition)
          editor.history.amend(inPart(key, () => readable));
      });
    }
  }, [editor, draft]);

  return (
    <EditingContext value={editing}>
      <Stage slidesInView={zoom.slidesInView} />
      <View style={{ height: isKeyboardUp ? typingHeight : benchHeight(height) }}>
        {!isKeyboardUp && zoom.hasChoice && <Overview zoom={zoom} />}
        {!isKeyboardUp && <NoteLine slidesInView={zoom.slidesInView} />}
        <View style={styles.panel}>
          <Controls key={tool}>
            <Panel key={part.key} />
          </Controls>
        </View>
        <ToastRoom />
      </View>
      {!isKeyboardUp && <ToolStrip tools={tools} open={tool} />}
    </EditingContext>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1 } });
