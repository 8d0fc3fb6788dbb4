import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { IconButton } from '@/components/IconButton';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { PAGE_PADDING } from '@/constants/theme';
import { localRecord } from '@/lib/storage/localRecord';

import { useLift } from '../drag/lift';

const wasShown = localRecord('local:drag-hint', z.boolean(), false);

/** Says how to drag, once: from when additions first give a grid two posts, until a drag ends. */
export function DragHint({ postCount, isHidden }: { postCount: number; isHidden: boolean }) {
  const styles = useStyles();
  const [countAtLaunch] = useState(postCount);
  const [isDue, setDue] = useState(() => !wasShown.get());
  const isShown = isDue && !isHidden && postCount > Math.max(1, countAtLaunch);

  useEffect(() => {
    if (!isShown) return;
    void wasShown.set(true);
    return useLift.subscribe((lift) => lift ?? setDue(false));
  }, [isShown]);

  if (!isShown) return null;
  return (
    <View style={styles.hint}>
      <Typography variant="note" style={styles.words}>
        Hold a photo, then drag it into place.
      </Typography>
      <IconButton
        icon="close"
        color="secondary"
        label="Hide the hint"
        onPress={() => setDue(false)}
      />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    hint: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: PAGE_PADDING,
      paddingRight: 10,
      backgroundColor: colors.stone,
    },
    words: { flex: 1 },
  }),
);
