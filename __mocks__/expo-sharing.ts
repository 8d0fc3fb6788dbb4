// The share sheet, which takes only a file of the app's own.
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

export const shareAsync = jest.fn(async (uri) => fs.accessSync(fileURLToPath(uri)));
