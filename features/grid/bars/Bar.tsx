import { StyleSheet, View, type ViewProps } from 'react-native';

import { themed } from '@/components/theme';
import { CONTROL_HEIGHT } from '@/constants/theme';

export const FOOT_HEIGHT = 64;

interface Props extends ViewProps {
  /** The title row keeps its height in every mode, so the tiles never jump. */
  place: 'title' | 'foot';
}

export function Bar({ place, style, ...rest }: Props) {
  const styles = useStyles();
  return <View style={[styles.bar, styles[place], style]} {...rest} />;
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 },
    title: { minHeight: CONTROL_HEIGHT },
    foot: {
      minHeight: FOOT_HEIGHT,
      paddingVertical: 7,
      paddingHorizontal: 16,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.rule,
    },
  }),
);
