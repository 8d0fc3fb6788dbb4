import { ScrollView, StyleSheet, View } from 'react-native';

import { Overlay } from './Overlay';
import type { OverlayProps } from './overlayProps';
import { themed } from './theme';
import { Typography } from './Typography';
import { useDismiss } from './useDismiss';

interface Props extends Omit<OverlayProps, 'label'> {
  title: string;
  message?: string;
  onDismiss: () => void;
}

export function DialogCard({ title, message, onDismiss, level, children }: Props) {
  const styles = useStyles();
  useDismiss(true, onDismiss);
  return (
    <Overlay label={title} level={level}>
      <View style={styles.scrim} onAccessibilityEscape={onDismiss}>
        <ScrollView style={styles.card} contentContainerStyle={styles.content}>
          <Typography role="heading" variant="title" color="title" centered>
            {title}
          </Typography>
          {!!message && (
            <Typography color="secondary" centered>
              {message}
            </Typography>
          )}
          <View style={styles.controls}>{children}</View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.scrim,
    },
    card: {
      flexGrow: 0,
      width: '88%',
      maxWidth: 344,
      maxHeight: '80%',
      borderRadius: 20,
      backgroundColor: colors.surface,
    },
    content: { padding: 24, paddingBottom: 16, gap: 8 },
    controls: { gap: 8, marginTop: 8 },
  }),
);
