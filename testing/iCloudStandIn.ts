// CloudStorageCloudKit.swift, which sees only this phone's copy of the container, and
// modules/icloud-index, which sees what iCloud holds.
import { EventEmitter } from 'node:events';
import fs from 'node:fs';
import path from 'node:path/posix';

import { NativeModules } from 'react-native';

const events = new EventEmitter();
const pathOf = (area, name) => (area === 'media' ? `/media/${name}` : `/${name}`);
const standInOf = (file) => path.join(path.dirname(file), `.${path.basename(file)}.icloud`);
const namesIn = (files, directory) =>
  [...files]
    .filter((file) => path.join(file, '../') === directory)
    .map((file) => path.basename(file));

export const iCloud = {
  reset: () =>
    Object.assign(iCloud, {
      isSignedIn: false,
      isFull: false,
      isUploading: true,
      isAnswering: true,
      /** Both map a path to its bytes. */
      here: new Map(),
      server: new Map(),
    }),
  /** Leaves only the stand-in of a file, as iOS does to free space. */
  evict(area, name) {
    iCloud.here.delete(pathOf(area, name));
    iCloud.here.set(standInOf(pathOf(area, name)), Buffer.alloc(0));
  },
  announceArrival: () => events.emit('onArrival'),
  /** The folder as another phone has it. What it writes isn't on this one until it is asked for. */
  elsewhere: {
    list: async (area) => namesIn(iCloud.server.keys(), pathOf(area, '')),
    read: async (area, name) => iCloud.server.get(pathOf(area, name)) ?? null,
    write: async (area, name, bytes) => void iCloud.server.set(pathOf(area, name), bytes),
    remove: async (area, name) => void iCloud.server.delete(pathOf(area, name)),
  },
};
iCloud.reset();

function refuse(code) {
  throw Object.assign(new Error(code), { code });
}

const here = () => (iCloud.isSignedIn ? iCloud.here : refuse('ERR_DIRECTORY_NOT_FOUND'));
const exists = (file) =>
  here().has(file) || file === '/' || namesIn(here().keys(), file).length > 0;
const waiting = () =>
  [...iCloud.here.keys()].filter((file) => !iCloud.server.has(file) && !file.endsWith('.icloud'));

function uploadWaiting() {
  if (iCloud.isFull || !iCloud.isUploading) return;
  for (const file of waiting()) iCloud.server.set(file, iCloud.here.get(file));
}

NativeModules.CloudStorageCloudKit = {
  isCloudAvailable: async () => iCloud.isSignedIn,
  fileExists: async (file) => exists(file),
  listFiles: async (directory) =>
    exists(directory) ? namesIn(here().keys(), directory) : refuse('ERR_READ_ERROR'),
  async deleteFile(file) {
    if (!here().delete(file)) refuse('ERR_DELETE_ERROR');
    iCloud.server.delete(file.replace(/\/\.(.+)\.icloud$/, '/$1'));
  },
  async downloadFile(file, localPath) {
    if (!exists(file)) refuse('ERR_FILE_NOT_FOUND');
    if (fs.existsSync(localPath)) refuse('ERR_FILE_EXISTS');
    fs.writeFileSync(localPath, here().get(file));
  },
  async uploadFile(file, localPath) {
    if (!fs.existsSync(localPath)) refuse('ERR_FILE_NOT_FOUND');
    here().set(file, new Uint8Array(fs.readFileSync(localPath)));
    uploadWaiting();
  },
};

async function gathered() {
  if (!iCloud.isSignedIn) refuse('ERR_NO_CONTAINER');
  if (!iCloud.isAnswering) await new Promise(() => {});
  uploadWaiting();
}

globalThis.expo.modules.ICloudIndex = {
  async list(directory) {
    await gathered();
    return namesIn([...iCloud.server.keys(), ...waiting()], directory);
  },
  async uploads() {
    await gathered();
    return { waiting: waiting().length, isFull: iCloud.isFull && waiting().length > 0 };
  },
  async download(file) {
    if (!iCloud.server.has(file)) refuse('ERR_UNEXPECTED');
    here().delete(standInOf(file));
    here().set(file, iCloud.server.get(file));
  },
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
};
