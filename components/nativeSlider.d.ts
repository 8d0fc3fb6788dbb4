// The slider library ships its native view without types. These follow its codegen spec.
declare module '@react-native-community/slider/dist/RNCSliderNativeComponent' {
  import type { ColorValue, HostComponent, NativeSyntheticEvent, ViewProps } from 'react-native';

  export type SliderEvent = NativeSyntheticEvent<{ value: number }>;

  interface Props extends ViewProps {
    value: number;
    step: number;
    minimumValue: number;
    maximumValue: number;
    lowerLimit: number;
    upperLimit: number;
    tapToSeek: boolean;
    minimumTrackTintColor: ColorValue;
    maximumTrackTintColor: ColorValue;
    thumbTintColor?: ColorValue;
    /** Android's name for a step. */
    onChange: (event: SliderEvent) => void;
    /** iOS's name for a step. */
    onRNCSliderValueChange: (event: SliderEvent) => void;
    onRNCSliderSlidingStart: (event: SliderEvent) => void;
    onRNCSliderSlidingComplete: (event: SliderEvent) => void;
  }

  const NativeSlider: HostComponent<Props>;
  export default NativeSlider;
}
