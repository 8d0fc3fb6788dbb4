import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/theme';

import { Tappable, type TappableProps } from './Tappable';
import { themed } from './theme';

/** One of a row of choices that are shown as little pictures. */
export function PictureChoice({ isChosen, style, ...rest }: TappableProps & { isChosen: boolean }) {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      style={[styles.choice, isChosen && styles.chosen, style]}
      {...rest}
    />
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    choice: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
      paddingVertical: 6,
      borderRadius: RADIUS,
      borderWidth: 1.5,
      borderColor: 'transparent',
    },
    chosen: { borderColor: colors.accent },
  }),
);
