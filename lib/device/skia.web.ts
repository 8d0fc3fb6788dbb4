// Skia without its React views, which a worker can't load.
import type * as ReactNativeSkia from '@shopify/react-native-skia';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';

export * from '@shopify/react-native-skia/lib/module/skia/types';

/** Ready once `loadSkia` has finished. */
export let Skia: typeof ReactNativeSkia.Skia;

export async function loadSkia() {
  await LoadSkiaWeb({ locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm') });
  Skia ??= JsiSkApi(CanvasKit);
}
