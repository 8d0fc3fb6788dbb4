import { StyleSheet } from 'react-native';

import { Typography } from '@/components/Typography';

export function ModeTitle({ children }: { children: string }) {
  return (
    <Typography
      role="heading"
      aria-live="polite"
      variant="title"
      color="title"
      maxFontSizeMultiplier={1.1}
      style={styles.title}
    >
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({ title: { flex: 1, paddingLeft: 8 } });
