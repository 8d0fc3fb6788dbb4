import { type ComponentType, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Tappable } from '@/components/Tappable';
import { usePalette } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { RADIUS } from '@/constants/theme';

import type { Room } from './illustrations';

const LARGE_TEXT = 1.15;

interface Props {
  testID: string;
  label: string;
  detail: string;
  Illustration: ComponentType<Room>;
  /** The charcoal card of a pair, which is also the wider one. */
  isMajor?: boolean;
  onPress: () => unknown;
}

export function CreateCard({ label, detail, Illustration, isMajor, ...control }: Props) {
  const colors = usePalette();
  // With large text, each card takes a line of its own.
  const isTextLarge = useWindowDimensions().fontScale > LARGE_TEXT;
  const [room, setRoom] = useState<Room>();
  return (
    <Tappable
      aria-label={`${label}. ${detail}`}
      style={[
        styles.card,
        isMajor && styles.major,
        isTextLarge && styles.alone,
        { backgroundColor: isMajor ? colors.charcoal : colors.stone },
      ]}
      {...control}
    >
      <View
        style={styles.room}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
      >
        <View style={styles.drawing}>
          {room && <Illustration width={room.width} height={room.height} />}
        </View>
      </View>
      <View>
        <Typography variant="title" color={isMajor ? 'onCharcoal' : 'ink'}>
          {label}
        </Typography>
        <Typography variant="note" color={isMajor ? 'onCharcoal' : 'title'}>
          {detail}
        </Typography>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, width: 124, gap: 10, padding: 16, borderRadius: RADIUS },
  major: { flexGrow: 1.7, width: 144 },
  alone: { width: '100%' },
  room: { flexGrow: 1, minHeight: 84 },
  drawing: { position: 'absolute', top: 0, right: 0 },
});
