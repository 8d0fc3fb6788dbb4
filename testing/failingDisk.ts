// The phone's records and files, on a disk that fails when a test says so.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/** `refuses(step, isRemoval)` is asked before each step that changes the disk, counted from 0. */
export const disk = { steps: 0, refusals: 0, refuses: () => false };

export function failWhen(refuses = () => false) {
  Object.assign(disk, { steps: 0, refusals: 0, refuses });
}

function step(isRemoval = false) {
  if (!disk.refuses(disk.steps++, isRemoval)) return;
  disk.refusals++;
  throw new Error('ENOSPC: no space left on device');
}

const stored = () => AsyncStorage.__INTERNAL_MOCK_STORAGE__;

/** Android writes a batch in one transaction. iOS is as RNCAsyncStorage.mm has it at its worst. */
async function writeAll(pairs) {
  if (Platform.OS === 'android') step();
  for (const [key, text] of pairs) {
    if (Platform.OS === 'ios') {
      if (stored()[key]?.length > 1024 && !(text?.length > 1024)) {
        step(true);
        stored()[key] = null;
      }
      step();
    }
    if (text === null) delete stored()[key];
    else stored()[key] = text;
  }
}

AsyncStorage.multiSet.mockImplementation(writeAll);
AsyncStorage.multiRemove.mockImplementation((keys) => writeAll(keys.map((key) => [key, null])));

const isKept = (file) => /\/(media|originals|thumbnails)\/[^/]+$/.test(file.path);
const { write, move, delete: remove } = File.prototype;
Object.assign(File.prototype, {
  write(bytes) {
    write.call(this, bytes.slice(0, 1));
    if (isKept(this)) step();
    write.call(this, bytes);
  },
  async move(target, options) {
    if (!isKept(target)) return move.call(this, target, options);
    step();
    await this.copy(target, options);
    remove.call(this);
  },
  delete() {
    if (isKept(this)) step(true);
    remove.call(this);
  },
});
