import { capitalize } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SideScroller } from '@/components/SideScroller';
import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { MediaImage } from '@/features/media/MediaImage';
import type { Layer } from '@/lib/canvas/composition';
import { newShape } from '@/lib/canvas/freeLayers';
import { waitingLayersOf } from '@/lib/canvas/placement';
import { inkOn } from '@/lib/canvas/text';

import { addFreePhotos, addLayers } from '../adding';
import { restacking, stackOf } from '../controls/LayerActions';
import { useEditing } from '../editing';
import { nameOfLayer } from '../layerNames';

const SHAPES = [
  ['rectangle', 'square-outline'],
  ['ellipse', 'ellipse-outline'],
  ['line', 'remove-outline'],
] as const;

/** Adds layers, and lists them from front to back. */
export function LayersPanel() {
  const editing = useEditing();
  const { composition } = editing;
  const waiting = waitingLayersOf(composition);
  return (
    <>
      <SideScroller label="Add a layer">
        <Chip
          label="Add photos"
          icon="images-outline"
          testID="add-layer-photos"
          onPress={() => addFreePhotos(editing)}
        />
        {SHAPES.map(([shape, icon]) => (
          <Chip
            key={shape}
            label={capitalize(shape)}
            aria-label={`Add ${shape}`}
            icon={icon}
            onPress={() =>
              addLayers(
                editing,
                [newShape(shape, editing.areaInView(), inkOn(composition.background.color))],
                'style',
              )
            }
          />
        ))}
      </SideScroller>
      <View>
        {stackOf(composition)
          .reverse()
          .map((layer) => (
            <LayerRow key={layer.id} layer={layer} isWaiting={waiting.includes(layer)} />
          ))}
      </View>
    </>
  );
}

function LayerRow({ layer, isWaiting }: { layer: Layer; isWaiting: boolean }) {
  const styles = useStyles();
  const editing = useEditing();
  const { editor, part, composition, layer: selected } = editing;
  const name = nameOfLayer(composition, layer);
  return (
    <View style={[styles.row, layer === selected && styles.selected]}>
      <Tappable
        aria-pressed={layer === selected}
        style={styles.name}
        onPress={() =>
          editor.select({ key: part.key, layerId: layer.id, ...(isWaiting && { tool: 'place' }) })
        }
      >
        {layer.kind === 'photo' && layer.photo ? (
          <MediaImage media={layer.photo.media} size="thumbnail" style={styles.sample} />
        ) : (
          <View style={styles.sample}>
            <Icon name={layer.kind === 'text' ? 'text-outline' : 'shapes-outline'} size={20} />
          </View>
        )}
        <Typography numberOfLines={1} style={styles.words}>
          {name}
          {isWaiting && ', off the slides'}
        </Typography>
        {layer.isLocked && <Icon name="lock-closed" size={16} color="secondary" />}
      </Tappable>
      <IconButton label={`Bring ${name} forward`} {...restacking(editing, layer, 1)} />
      <IconButton label={`Send ${name} backward`} {...restacking(editing, layer, -1)} />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', marginHorizontal: -8, paddingLeft: 8, borderRadius: 8 },
    selected: { backgroundColor: colors.stone },
    name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
    sample: {
      width: 34,
      height: 34,
      borderRadius: 4,
      alignItems: 'center',
      justifyContent: 'center',
    },
    words: { flexShrink: 1 },
  }),
);
