import { ScrollView, type ScrollViewProps } from 'react-native';

/**
 * A scroll view that says nothing while it is covered. The end of a scroll is reported 100 ms late,
 * and a covered element's offset reads 0, so the list would mount its first tiles, out of sight.
 */
export function ListScroller({ onScroll, ...rest }: ScrollViewProps) {
  return (
    <ScrollView
      {...rest}
      scrollEventThrottle={1}
      onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
    />
  );
}
