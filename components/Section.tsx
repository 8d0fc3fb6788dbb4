import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { themed } from './theme';
import { Typography } from './Typography';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.rule}>
        <Typography role="heading" variant="heading" color="title">
          {title}
        </Typography>
      </View>
      {children}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    section: { gap: 8, marginBottom: 16 },
    rule: { paddingBottom: 8, borderBottomWidth: 1, borderBottomColor: colors.title },
  }),
);
