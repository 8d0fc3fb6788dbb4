// The parts of React Native Skia that work without React. The package doesn't type these paths.
declare module '@shopify/react-native-skia/lib/module/skia/types' {
  export * from '@shopify/react-native-skia/lib/typescript/src/skia/types';
}
declare module '@shopify/react-native-skia/lib/module/skia/web' {
  export * from '@shopify/react-native-skia/lib/typescript/src/skia/web';
}
declare module '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas' {
  export * from '@shopify/react-native-skia/lib/typescript/src/skia/web/JsiSkCanvas';
}
declare module '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb' {
  export * from '@shopify/react-native-skia/lib/typescript/src/web/LoadSkiaWeb';
}
declare module '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface' {
  export * from '@shopify/react-native-skia/lib/typescript/src/skia/web/JsiSkSurface';
}
