import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ScreenBody } from './Screen';
import { themed } from './theme';
import { Typography } from './Typography';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills a page that is empty, locked or broken. */
export function EmptyState({ icon, title, message, children }: Props) {
  const styles = useStyles();
  return (
    <ScreenBody contentContainerStyle={styles.body}>
      <View style={styles.badge}>
        <Icon name={icon} size={32} />
      </View>
      <Typography role="heading" variant="display" color="ink" centered>
        {title}
      </Typography>
      <Typography color="secondary" centered>
        {message}
      </Typography>
      <View style={styles.actions}>{children}</View>
    </ScreenBody>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    body: { justifyContent: 'center', gap: 12, padding: 32 },
    badge: { alignSelf: 'center', padding: 20, borderRadius: 20, backgroundColor: colors.stone },
    actions: { gap: 8, marginTop: 8 },
  }),
);
