import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextTabs } from '@/components/TextTabs';
import { sizeOf } from '@/lib/canvas/geometry';
import type { Styled } from '@/lib/plan/look';

import { type Draft, useSettled } from '../draft';
import { EditorScreen } from '../EditorScreen';
import type { Editor } from '../openEditor';
import { Stage } from '../Stage';
import { TextPanel } from './TextPanel';
import { TextTools } from './TextTools';
import type { TextEditing } from './useTextEditing';

interface Props<Value, Picture> {
  editor: Editor<Value>;
  title: string;
  picture: Draft<Picture>;
  text: TextEditing;
  surface: (width: number) => ReactNode;
  /** The name of the tab that holds `children`. `tools` and `hint` go with it. */
  tab: string;
  tools: ReactNode;
  hint: string;
  notice?: string;
  /** Further controls for the selected text. */
  textControls?: ReactNode;
  children: ReactNode;
}

/** An editor with a tab of its own controls, and one for text. */
export function StyledEditor<Value, Picture extends Styled>(props: Props<Value, Picture>) {
  const { editor, title, picture, text } = props;
  const { width, height } = sizeOf(useSettled(picture));
  const tabs = [
    { value: false, label: props.tab },
    { value: true, label: 'Text' },
  ];
  const textHint = text.selected
    ? 'Drag text to place it. Pinch to resize.'
    : 'Add a title, a caption or a credit.';
  return (
    <EditorScreen
      {...{ editor, title }}
      picture={<Stage aspect={width / height}>{props.surface}</Stage>}
      tools={text.isOpen ? <TextTools {...{ picture, text }} /> : props.tools}
      notice={text.notice ?? props.notice}
      hint={text.isOpen ? textHint : props.hint}
      tab={text.isOpen ? 'Text' : props.tab}
      tabs={
        <TextTabs
          style={styles.tabs}
          options={tabs}
          value={text.isOpen}
          onChange={text.setIsOpen}
        />
      }
    >
      {text.isOpen ? (
        <TextPanel {...{ picture, text }}>{props.textControls}</TextPanel>
      ) : (
        props.children
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ tabs: { marginHorizontal: 10 } });
