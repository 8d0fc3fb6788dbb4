export {
  AlphaType,
  BlendMode,
  BlurStyle,
  ClipOp,
  ColorType,
  FilterMode,
  FontWeight,
  MipmapMode,
  Skia,
  TextAlign,
  TextDirection,
  TileMode,
} from '@shopify/react-native-skia';
