import { StyleSheet, View } from 'react-native';

/** The lines between `count` slides that fill the parent. */
export function Seams({ count, testID }: { count: number; testID?: string }) {
  return Array.from({ length: count - 1 }, (_, index) => (
    <View
      key={index}
      testID={testID}
      style={[styles.seam, { left: `${(100 * (index + 1)) / count}%` }]}
    />
  ));
}

const styles = StyleSheet.create({
  // White edged with black, whatever the theme, so that it shows on any photo.
  seam: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: 'white',
    boxShadow: '0 0 0 0.5px rgba(0, 0, 0, 0.35)',
    pointerEvents: 'none',
  },
});
