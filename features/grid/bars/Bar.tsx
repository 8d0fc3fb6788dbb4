import { StyleSheet, View, type ViewProps } from 'react-native';

import { themed } from '@/components/theme';
import { CONTROL_HEIGHT, PAGE_PADDING, TOUCH_TARGET } from '@/constants/theme';

interface Props extends ViewProps {
  /** The two rows above the tiles keep their heights in every mode, so the tiles never jump. */
  place: 'title' | 'tools' | 'foot';
}

export function Bar({ place, style, ...rest }: Props) {
  const styles = useStyles();
  return <View style={[styles.bar, styles[place], style]} {...rest} />;
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10 },
    title: { minHeight: CONTROL_HEIGHT },
    tools: { minHeight: TOUCH_TARGET + 4, flexWrap: 'wrap' },
    foot: {
      minHeight: 64,
      paddingVertical: 8,
      paddingHorizontal: PAGE_PADDING,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.rule,
    },
  }),
);
