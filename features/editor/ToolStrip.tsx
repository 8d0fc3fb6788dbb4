import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';

import { useEditing } from './editing';
import type { ToolName } from './selection';
import type { Tool } from './tools';

export function ToolStrip({ tools, open }: { tools: Tool[]; open?: ToolName }) {
  const styles = useStyles();
  const { editor, layer, family } = useEditing();
  // A text that stayed selected would take the pinches that are meant for the photo.
  const dropsText = layer?.kind === 'text' && family !== 'free';
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label="Tools" style={styles.tools}>
        {tools.map(({ name, label, icon }) => {
          const color = name === open ? 'accent' : 'secondary';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={name === open}
              testID={`tool-${name}`}
              style={styles.tool}
              onPress={() =>
                editor.select({
                  tool: name,
                  ...(dropsText && name !== 'text' && { layerId: undefined }),
                })
              }
            >
              <Icon name={icon} size={22} color={color} />
              <Typography variant="small" color={color} maxFontSizeMultiplier={1.3}>
                {label}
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
