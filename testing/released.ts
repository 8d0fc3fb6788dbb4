// What a release wrote on a phone and in its cloud, kept in testing/format<n>. It never changes.
import fs from 'node:fs';

import { files } from '@/lib/device/files';

import { memoryCloud } from './syncPhones';

export const PICTURE_FOLDERS = ['media', 'originals'];

export function released(format) {
  const fileAt = (path) => new Uint8Array(fs.readFileSync(`testing/format${format}/${path}`));
  const jsonAt = (path) => JSON.parse(Buffer.from(fileAt(path)).toString());
  const namesIn = (folder) => fs.readdirSync(`testing/format${format}/${folder}`).sort();
  const cloudFolder = jsonAt('cloud.json');
  return {
    records: jsonAt('records.json'),
    cloudFolder,
    fileAt,
    namesIn,
    async storePictures() {
      for (const folder of PICTURE_FOLDERS) {
        for (const name of namesIn(folder))
          await files.write(folder, name, fileAt(`${folder}/${name}`));
      }
    },
    openCloud() {
      const cloud = memoryCloud();
      for (const [name, text] of Object.entries(cloudFolder.plans)) {
        cloud.files.plans.set(name, new TextEncoder().encode(text));
      }
      for (const name of cloudFolder.media) cloud.files.media.set(name, fileAt(`media/${name}`));
      return cloud;
    },
  };
}
