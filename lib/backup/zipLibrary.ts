import * as library from '@zip.js/zip.js';

export const loadZipLibrary = async () => library;
