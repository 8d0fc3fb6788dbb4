import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { editorOfPart, EDITORS } from '@/features/post/editors';

import { type CarouselEditor, editItem } from './carouselActions';
import type { Item } from './carouselDraft';

interface Props {
  editor: CarouselEditor;
  item: Item;
  isFirst: boolean;
  isLast: boolean;
  onMove: (step: number) => void;
  onRemove: () => void;
}

/** What can be done to the selected slide without a gesture. */
export function SlideActions({ editor, item, isFirst, isLast, onMove, onRemove }: Props) {
  const route = editorOfPart(item.part.composition);
  return (
    <View style={styles.row}>
      {route === '/crop' ? (
        <Chip label="Frame or text" onPress={() => editItem(editor, item, '/frame')} />
      ) : (
        <Chip label={EDITORS[route].verb} onPress={() => editItem(editor, item, route)} />
      )}
      <View style={styles.icons}>
        <IconButton
          icon="arrow-back"
          label="Move slide earlier"
          disabled={isFirst}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="arrow-forward"
          label="Move slide later"
          disabled={isLast}
          onPress={() => onMove(1)}
        />
        <IconButton icon="trash-outline" label="Remove slide" onPress={onRemove} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  icons: { flexDirection: 'row', marginRight: -10 },
});
