import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { ask } from '@/components/dialogs';

import type { Editor } from './openEditor';
import { useHeadStart } from './saving/useHeadStart';
import { useBrowserBack } from './useBrowserBack';

const askAboutDraft = () =>
  ask({
    title: 'Leave without saving?',
    message: 'A draft waits on the Create tab until you come back to it.',
    choices: [
      { label: 'Keep draft', value: 'keep', kind: 'secondary' },
      { label: 'Discard changes', value: 'discard', kind: 'danger' },
      { label: 'Keep editing', value: undefined, kind: 'quiet' },
    ],
  });

/** Keeps an open editor's draft, and asks before any way out loses changes. */
export function useEditor(editor: Editor) {
  const navigation = useNavigation();
  const hasChanges = useStore(editor.history.steps, editor.hasChanges);
  const isAsking = useRef(false);

  useHeadStart(editor);
  useEffect(() => editor.start(), [editor]);
  useFocusEffect(editor.resume);

  // From iOS 26 a swipe anywhere goes back, which would fight with panning and sliders.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!editor.hasChanges()) editor.close('keep');
      }),
    [editor, navigation],
  );

  useBrowserBack(`/${editor.way}`, editor.mustAsk);
  usePreventRemove(hasChanges, async ({ data: { action } }) => {
    if (editor.mustAsk()) {
      if (isAsking.current) return;
      isAsking.current = true;
      const fate = await askAboutDraft();
      isAsking.current = false;
      if (!fate) return;
      editor.close(fate);
    }
    navigation.dispatch(action);
  });
}
