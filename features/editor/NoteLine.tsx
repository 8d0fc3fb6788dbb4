import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { slidesIn } from '@/lib/plan/draft';

import { useEditing } from './editing';
import { noteFor } from './notes';

export function NoteLine({ slidesInView }: { slidesInView: number }) {
  const styles = useStyles();
  const editing = useEditing();
  const note = noteFor(editing, slidesInView < slidesIn(editing.post.value.parts));
  return (
    <View testID={note?.testID} role={note?.isWarning ? 'alert' : undefined} style={styles.line}>
      {note?.isWarning && <Icon name="warning" size={16} color="danger" />}
      <Typography
        variant="note"
        color={note?.isWarning ? 'ink' : 'title'}
        centered
        maxFontSizeMultiplier={1.2}
        style={styles.words}
      >
        {note?.words}
      </Typography>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: 22,
      paddingHorizontal: 10,
      paddingBottom: 4,
      backgroundColor: colors.surround,
    },
    words: { flexShrink: 1 },
  }),
);
