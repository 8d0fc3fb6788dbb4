import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';

interface Props {
  message: string;
  /** The spoken name of the button that hides it. */
  hideLabel: string;
  onHide: () => void;
  children?: ReactNode;
}

/** A line of advice under the tiles. */
export function Notice({ message, hideLabel, onHide, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Typography aria-live="polite" variant="note" style={styles.words}>
        {message}
      </Typography>
      {children}
      <IconButton icon="close" color="secondary" label={hideLabel} onPress={onHide} />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 16,
      paddingRight: 8,
      backgroundColor: colors.field,
    },
    words: { flex: 1, paddingVertical: 6 },
  }),
);
