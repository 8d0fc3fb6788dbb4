import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';

import type { SliderTrackProps } from './SliderField';
import { usePalette } from './theme';

export function SliderTrack({ label, range, value, onSlide, onChange }: SliderTrackProps) {
  const colors = usePalette();
  const isHeld = useRef(false);
  return (
    <Slider
      accessibilityLabel={`${label} slider`}
      style={styles.track}
      minimumValue={range.min}
      maximumValue={range.max}
      step={1}
      value={value}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.rule}
      onSlidingStart={() => (isHeld.current = true)}
      // A screen reader moves the value without starting or completing a slide.
      onValueChange={(next) => (isHeld.current ? onSlide : onChange)(Math.round(next))}
      onSlidingComplete={(next) => {
        isHeld.current = false;
        onChange(Math.round(next));
      }}
    />
  );
}

const styles = StyleSheet.create({ track: { flex: 1, height: TOUCH_TARGET } });
