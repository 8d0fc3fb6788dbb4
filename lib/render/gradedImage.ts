// A phone's JavaScript is too slow for a loop over a picture, so Skia does what `gradePixels` does.
import type { SkImage } from '@shopify/react-native-skia';
import { once } from 'es-toolkit';

import { BlendMode, FilterMode, MipmapMode, Skia, TileMode } from '@/lib/device/skia';
import { present, withDisposal } from '@/lib/device/skiaObjects';
import { paintImage } from '@/lib/device/skiaSurface';
import { type Grade, GREY } from '@/lib/photo/grading/grade';
import { imageOf } from '@/lib/photo/rgba';

const lookUp = once(() =>
  present(
    Skia.RuntimeEffect.Make(`
      uniform shader photo;
      uniform shader curves;
      uniform float3 grey;
      uniform float saturation;

      half4 main(float2 at) {
        float3 level = float3(photo.eval(at).rgb) * 255 + 0.5;
        float3 curved = float3(
          curves.eval(float2(level.r, 0.5)).r,
          curves.eval(float2(level.g, 0.5)).g,
          curves.eval(float2(level.b, 0.5)).b);
        return half4(saturate(mix(float3(dot(curved, grey)), curved, saturation)), 1);
      }`),
  ),
);

const shaderOf = (image: SkImage) =>
  image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None);

/** A copy of an opaque image, which may be disposed of at once. The caller disposes of the copy. */
export const gradedImage = (image: SkImage, { curves, saturation }: Grade) =>
  paintImage({ width: image.width(), height: image.height() }, (canvas) =>
    withDisposal((keep) => {
      const table = keep(imageOf({ rgba: curves, width: 256, height: 1 }));
      const inputs = [keep(shaderOf(image)), keep(shaderOf(table))];
      const paint = keep(Skia.Paint());
      paint.setBlendMode(BlendMode.Src);
      paint.setShader(keep(lookUp().makeShaderWithChildren([...GREY, saturation], inputs)));
      canvas.drawPaint(paint);
    }),
  );
