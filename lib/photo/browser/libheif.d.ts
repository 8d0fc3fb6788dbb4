declare module 'libheif-js/libheif-wasm/libheif-bundle.js' {
  interface HeifImage {
    handle: unknown;
    is_primary(): boolean;
  }
  interface Plane {
    data: Uint8Array;
    stride: number;
    width: number;
    height: number;
    /** Of one sample. */
    bits_per_pixel: number;
  }
  export default function startLibheif(): {
    HeifDecoder: new () => { decode(bytes: Uint8Array): HeifImage[] };
    heif_colorspace_RGB: unknown;
    heif_chroma_interleaved_RGBA: unknown;
    heif_chroma_interleaved_RRGGBBAA_LE: unknown;
    /** A failure has no channels. */
    heif_js_decode_image2(
      handle: unknown,
      colorspace: unknown,
      chroma: unknown,
    ): Promise<{ channels?: Plane[] }>;
  };
}
