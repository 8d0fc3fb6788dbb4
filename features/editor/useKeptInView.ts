import { clamp } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef } from 'react';
import {
  type LayoutChangeEvent,
  type LayoutRectangle,
  type ScrollView,
  type ScrollViewProps,
  useWindowDimensions,
} from 'react-native';

/** Scrolls a row that is as wide as the window to its chosen child, if that is out of view. */
export function useKeptInView(chosen?: string) {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  const places = useRef(new Map<string | undefined, LayoutRectangle>());
  const { width } = useWindowDimensions();

  function reveal() {
    const place = places.current.get(chosen);
    const x = place && clamp(offset.current, place.x + place.width - width, place.x);
    if (x !== undefined && x !== offset.current) ref.current?.scrollTo({ x, animated: false });
  }
  const onChosen = useEffectEvent(reveal);
  useEffect(() => onChosen(), [chosen]);

  const scrolling: Pick<ScrollViewProps, 'scrollEventThrottle' | 'onScroll'> = {
    scrollEventThrottle: 50,
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.x),
  };
  return {
    scroller: { ref, ...scrolling },
    onLayoutOf: (name: string) => (event: LayoutChangeEvent) => {
      places.current.set(name, event.nativeEvent.layout);
      if (name === chosen) reveal();
    },
  };
}
