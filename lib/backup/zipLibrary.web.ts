// Loaded on first use, so that it adds nothing to a launch. This build needs no WebAssembly.
export const loadZipLibrary = () => import('@zip.js/zip.js/lib/zip-core-native.js');
