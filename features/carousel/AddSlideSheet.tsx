import { View } from 'react-native';

import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { EDITORS } from '@/features/post/editors';

import { addFromEditor, addPhotos, type CarouselEditor } from './carouselActions';

interface Props {
  editor: CarouselEditor;
  isOpen: boolean;
  onClose: () => void;
  /** With the key of the first new slide. */
  onAdded: (key: string) => void;
}

export function AddSlideSheet({ editor, isOpen, onClose, onAdded }: Props) {
  const closeAnd = (add: () => Promise<void>) => async () => {
    onClose();
    const { length } = editor.draft.get().items;
    await add();
    const added = editor.draft.get().items[length];
    if (added) onAdded(added.key);
  };
  return (
    <Sheet title="Add slides" isOpen={isOpen} onClose={onClose}>
      <View>
        <Row icon="images-outline" label="Photos" onPress={closeAnd(() => addPhotos(editor))} />
        {(['/grid-post', '/frame', '/slicer'] as const).map((route) => (
          <Row
            key={route}
            icon={EDITORS[route].icon}
            label={EDITORS[route].type}
            onPress={closeAnd(() => addFromEditor(editor, route))}
          />
        ))}
      </View>
    </Sheet>
  );
}
