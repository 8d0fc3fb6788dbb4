// What iCloud itself says of the container, through modules/icloud-index.
import { requireOptionalNativeModule } from 'expo';

interface NativeIndex {
  list(directory: string): Promise<string[]>;
  uploads(): Promise<{ waiting: number; isFull: boolean }>;
  download(path: string): Promise<void>;
  addListener(event: 'onArrival', listener: () => void): { remove(): void };
}

/** A query that can't gather its results says nothing at all. */
const ANSWER_MS = 60_000;
const DRIVE_IS_OFF = 'Turn on iCloud Drive for Feed Planner in the phone’s settings.';

const native = requireOptionalNativeModule<NativeIndex>('ICloudIndex');

function ask<Answer>(question: (index: NativeIndex) => Promise<Answer>) {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<Answer>((resolve, reject) => {
    if (!native) throw new Error('This build lacks its iCloud module.');
    timer = setTimeout(() => reject(new Error('iCloud didn’t answer.')), ANSWER_MS);
    question(native).then(resolve, (error: unknown) =>
      reject(Object(error).code === 'ERR_NO_CONTAINER' ? new Error(DRIVE_IS_OFF) : error),
    );
  }).finally(() => clearTimeout(timer));
}

export const iCloudIndex = {
  /** The names in a directory such as `/media/`, on this phone or not. It learns of a write late. */
  list: (directory: string) => ask((index) => index.list(directory)),
  uploads: () => ask((index) => index.uploads()),
  /** Only starts the download. */
  download: (path: string) => ask((index) => index.download(path)),
  onArrival(listener: () => void) {
    const subscription = native?.addListener('onArrival', listener);
    return () => subscription?.remove();
  },
};
