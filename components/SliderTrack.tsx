// The library's native view, without its wrapper, which renders again on every step.
import NativeSlider, {
  type SliderEvent,
} from '@react-native-community/slider/dist/RNCSliderNativeComponent';
import { useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';

import type { SliderTrackProps } from './SliderField';
import { usePalette } from './theme';

export function SliderTrack({ label, range, value, onSlide, onChange }: SliderTrackProps) {
  const colors = usePalette();
  const isHeld = useRef(false);
  const stepsInOne = 1 / (range.step ?? 1);
  const valueOf = ({ nativeEvent }: SliderEvent) =>
    Math.round(nativeEvent.value * stepsInOne) / stepsInOne;
  // A screen reader moves the value without starting or completing a slide.
  const step = (event: SliderEvent) => (isHeld.current ? onSlide : onChange)(valueOf(event));
  return (
    <NativeSlider
      accessibilityLabel={`${label} slider`}
      style={styles.track}
      minimumValue={range.min}
      maximumValue={range.max}
      // Left out, both limits are 0 on iOS.
      lowerLimit={Number.MIN_SAFE_INTEGER}
      upperLimit={Number.MAX_SAFE_INTEGER}
      step={range.step ?? 1}
      value={value}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.rule}
      thumbTintColor={Platform.OS === 'android' ? colors.accent : undefined}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onRNCSliderSlidingStart={() => (isHeld.current = true)}
      onChange={step}
      onRNCSliderValueChange={step}
      onRNCSliderSlidingComplete={(event) => {
        isHeld.current = false;
        onChange(valueOf(event));
      }}
    />
  );
}

const styles = StyleSheet.create({ track: { flex: 1, height: TOUCH_TARGET } });
