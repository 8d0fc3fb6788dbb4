import { StyleSheet, View } from 'react-native';

import { Row, type RowProps } from './Row';
import { usePalette } from './theme';

interface Props extends Omit<RowProps, 'onPress' | 'children'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, which makes a larger target than the platform's. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const colors = usePalette();
  return (
    <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} {...row}>
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors.accent : colors.secondary },
          value && styles.on,
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 15 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
