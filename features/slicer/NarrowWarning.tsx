import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { RADIUS } from '@/constants/theme';
import type { SliceComposition } from '@/lib/canvas/composition';

import { narrowWarning } from './cropWording';

export function NarrowWarning({ slice }: { slice: SliceComposition }) {
  const styles = useStyles();
  const warning = narrowWarning(slice);
  if (!warning) return null;
  return (
    <View testID="narrow-warning" role="alert" style={styles.card}>
      <Icon name="warning-outline" size={20} color="danger" />
      <Typography variant="note" maxFontSizeMultiplier={1.3} style={styles.words}>
        {warning}
      </Typography>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      marginHorizontal: 12,
      marginBottom: 6,
      paddingHorizontal: 12,
      paddingVertical: 6,
      borderRadius: RADIUS,
      backgroundColor: colors.surface,
    },
    words: { flex: 1 },
  }),
);
