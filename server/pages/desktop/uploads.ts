import { type DesktopUpload, MAX_UPLOAD_MEGABYTES, MEGABYTE } from '@/protocol/desktop';

import { CallError, sendPhoto } from './api';
import { byId, element } from './dom';
import { rememberPhotos } from './sentPhotos';

/** The file itself is at fault, so trying again can't help. */
const NOT_AN_IMAGE = 415;

let queue = Promise.resolve();

// `randomUUID` needs HTTPS, and this page may be on a home network.
const newKey = () =>
  Array.from(crypto.getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

async function contentsOf(file: File) {
  if (file.size > MAX_UPLOAD_MEGABYTES * MEGABYTE) {
    throw new CallError(NOT_AN_IMAGE, `The file is over the limit of ${MAX_UPLOAD_MEGABYTES} MB.`);
  }
  const bytes = await file.arrayBuffer().catch(() => {
    throw new CallError(NOT_AN_IMAGE, 'This can’t be read. If it is a folder, add its photos.');
  });
  return new Blob([bytes]);
}

interface Photo {
  file: File;
  upload: DesktopUpload;
  row: HTMLElement;
  /** Set once the server has it. */
  itemId?: string;
}

/** A retry keeps its key, so a photo whose answer was lost isn't added twice. */
function enqueue(photo: Photo, drop: Photo[], onSent: () => unknown) {
  const { file, upload, row } = photo;
  const progress = element('progress', { value: 0, ariaLabel: `Sending ${file.name}` });
  const action = (label: string, onclick: () => void) =>
    element('button', { className: 'link', ariaLabel: `${label} ${file.name}`, onclick }, label);

  function showFailure({ status, message }: CallError) {
    row.replaceChildren(file.name, element('p', { className: 'error' }, message));
    if (status !== NOT_AN_IMAGE) row.append(action('Retry', () => enqueue(photo, drop, onSent)));
    row.append(action('Dismiss', () => row.remove()));
  }

  row.replaceChildren(file.name, progress);
  queue = queue
    .then(async () => {
      if (!row.isConnected) return;
      const after = drop.slice(0, drop.indexOf(photo)).findLast(({ itemId }) => itemId)?.itemId;
      const showShare = (share: number) => (progress.value = share);
      photo.itemId = await sendPhoto({ ...upload, after }, await contentsOf(file), showShare);
      rememberPhotos([{ id: photo.itemId, name: upload.name }]);
      await onSent();
      row.remove();
    })
    .catch(showFailure);
}

/** Sends the files one at a time. Each names the one before it, so the grid gets their order. */
export function uploadPhotos(files: File[], profileId: string, onSent: () => unknown) {
  const drop = files.map((file) => ({
    file,
    upload: { key: newKey(), profileId, name: file.name.trim() || 'Photo' },
    row: byId('uploads').appendChild(element('li', {})),
  }));
  for (const photo of drop) enqueue(photo, drop, onSent);
}

export const dropUploads = () => byId('uploads').replaceChildren();

window.addEventListener('beforeunload', (event) => {
  if (byId('uploads').querySelector('progress')) event.preventDefault();
});
