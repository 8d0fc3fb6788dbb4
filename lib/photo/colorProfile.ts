import type { Bytes } from '@/lib/device/fileStore';

const HEADER_BYTES = 256 * 1024;
// An RGB profile's signature, or PNG's chunks for one, or HEIF's code for the P3 primaries.
const PROFILE = /RGB (XYZ |Lab )[^]{12}acsp|^\x89PNG[^]{0,4096}(iCCP|cICP)|colrnclx\0[\x0b\x0c]/;
// A profile's name can't be trusted: Android calls P3 "sRGB EOTF with DCI-P3 Color Gamut".
const SRGB_RED = /XYZ \0{6}\x6f[^]\0\0[\x38\x39]/;

/** Whether an encoded picture declares a colour space that may not be sRGB. */
export function hasOwnColorSpace(bytes: Bytes) {
  let header = '';
  for (let at = 0; at < Math.min(bytes.length, HEADER_BYTES); at += 8192) {
    header += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + 8192));
  }
  return PROFILE.test(header) && !SRGB_RED.test(header);
}
