import { capitalize } from 'es-toolkit';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { contains } from '@/lib/canvas/geometry';
import { textLayersOf } from '@/lib/canvas/layers';

import { type Editing, useEditing } from './editing';
import { type ToolName, TOOLS } from './tools';
import { useKeptInView } from './useKeptInView';

/** Text opens on a text in view. A text that stayed selected would take the photo's pinches. */
function layerFor(tool: ToolName, { composition, family, layer, areaInView }: Editing) {
  if (tool !== 'text') return layer?.kind === 'text' && family !== 'free' ? undefined : layer;
  if (layer?.kind === 'text') return layer;
  return textLayersOf(composition).find((text) => contains(areaInView(), text)) ?? layer;
}

export function ToolStrip({ tools, open }: { tools: ToolName[]; open: ToolName }) {
  const styles = useStyles();
  const editing = useEditing();
  const { editor, part } = editing;
  const { scroller, onLayoutOf } = useKeptInView(open);
  return (
    <ScrollView
      {...scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label="Tools" style={styles.tools}>
        {tools.map((name) => {
          const color = name === open ? 'accent' : 'secondary';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={name === open}
              testID={`tool-${name}`}
              style={styles.tool}
              onLayout={onLayoutOf(name)}
              onPress={() =>
                editor.select({ tool: name, key: part.key, layerId: layerFor(name, editing)?.id })
              }
            >
              <Icon name={TOOLS[name].icon} size={22} color={color} />
              <Typography variant="small" color={color} maxFontSizeMultiplier={1.3}>
                {capitalize(name)}
              </Typography>
            </Tappable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0, borderTopWidth: 1, borderTopColor: colors.rule },
    content: { flexGrow: 1 },
    tools: { flexGrow: 1, flexDirection: 'row' },
    // On most phones this leaves part of a tool in view, which shows that the strip scrolls.
    tool: {
      flexGrow: 1,
      minWidth: 58,
      minHeight: 52,
      paddingHorizontal: 6,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
    },
  }),
);
