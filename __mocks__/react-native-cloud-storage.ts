// The real library, over a temporary folder with the refusals of CloudStorageCloudKit.swift.
import fs from 'node:fs';
import path from 'node:path';

import { Paths } from 'expo-file-system';
import { NativeModules } from 'react-native';

const iCloud = {
  isSignedIn: false,
  root: fs.mkdtempSync(path.join(Paths.cache.path, '../icloud-')),
  /** Leaves only the stand-in of a file that isn't on the phone, until it is asked for. */
  evict: (name) => fs.renameSync(at(name), standInOf(name)),
};

function refuse(code) {
  throw Object.assign(new Error(code), { code });
}

const at = (name) =>
  iCloud.isSignedIn ? path.join(iCloud.root, name) : refuse('ERR_DIRECTORY_NOT_FOUND');
const standInOf = (name) => path.join(path.dirname(at(name)), `.${path.basename(name)}.icloud`);

NativeModules.CloudStorageCloudKit = {
  isCloudAvailable: async () => iCloud.isSignedIn,
  fileExists: async (name) => fs.existsSync(at(name)),
  listFiles: async (name) =>
    fs.existsSync(at(name)) ? fs.readdirSync(at(name)) : refuse('ERR_READ_ERROR'),
  deleteFile: async (name) =>
    fs.existsSync(at(name)) ? fs.rmSync(at(name)) : refuse('ERR_DELETE_ERROR'),
  async triggerSync(name) {
    if (!fs.existsSync(standInOf(name))) refuse('ERR_FILE_NOT_DOWNLOADABLE');
    fs.renameSync(standInOf(name), at(name));
  },
  async downloadFile(name, localPath) {
    if (!fs.existsSync(at(name))) refuse('ERR_FILE_NOT_FOUND');
    if (fs.existsSync(localPath)) refuse('ERR_FILE_EXISTS');
    fs.copyFileSync(at(name), localPath);
  },
  async uploadFile(name, localPath) {
    if (!fs.existsSync(localPath)) refuse('ERR_FILE_NOT_FOUND');
    fs.mkdirSync(path.dirname(at(name)), { recursive: true });
    fs.copyFileSync(localPath, at(name));
  },
};

module.exports = { ...jest.requireActual('react-native-cloud-storage'), iCloud };
