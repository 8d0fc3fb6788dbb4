import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { themed } from '@/components/theme';

interface Props {
  /** Width over height. */
  aspect: number;
  children: (width: number) => ReactNode;
}

/** Centres a picture, as large as fits. */
export function Stage({ aspect, children }: Props) {
  const styles = useStyles();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const width = Math.floor(Math.min(room.width, room.height * aspect));
  return (
    <View
      testID="stage"
      style={styles.stage}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {width > 0 && (
        <View style={[styles.picture, { width, height: width / aspect }]}>{children(width)}</View>
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    stage: { flex: 1, margin: 12, marginBottom: 6, alignItems: 'center', justifyContent: 'center' },
    // Out of the flow, or the stage could never measure smaller than its picture.
    // The shadow shows where a pale mat ends.
    picture: { position: 'absolute', boxShadow: `0 1px 5px -1px ${colors.scrim}` },
  }),
);
