import { type DesktopUpload, MAX_UPLOAD_MEGABYTES, MEGABYTE } from '@/protocol/desktop';

import { CallError, sendPhoto } from './api';
import { byId, element } from './dom';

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

/** A retry keeps its key, so a photo whose answer was lost isn't added twice. */
function enqueue(file: File, upload: DesktopUpload, row: HTMLElement, onSent: () => unknown) {
  const progress = element('progress', { value: 0, ariaLabel: `Sending ${file.name}` });
  const action = (label: string, onclick: () => void) =>
    element('button', { className: 'link', ariaLabel: `${label} ${file.name}`, onclick }, label);

  function showFailure({ status, message }: CallError) {
    row.replaceChildren(file.name, element('p', { className: 'error' }, message));
    if (status !== NOT_AN_IMAGE)
      row.append(action('Retry', () => enqueue(file, upload, row, onSent)));
    row.append(action('Dismiss', () => row.remove()));
  }

  row.replaceChildren(file.name, progress);
  queue = queue
    .then(async () => {
      if (!row.isConnected) return;
      await sendPhoto(upload, await contentsOf(file), (share) => (progress.value = share));
      await onSent();
      row.remove();
    })
    .catch(showFailure);
}

/** Sends the files one at a time, in their order. */
export function uploadPhotos(files: File[], profileId: string, onSent: () => unknown) {
  for (const file of files) {
    const row = byId('uploads').appendChild(element('li', {}));
    enqueue(file, { key: newKey(), profileId, name: file.name.trim() || 'Photo' }, row, onSent);
  }
}

export const dropUploads = () => byId('uploads').replaceChildren();

window.addEventListener('beforeunload', (event) => {
  if (byId('uploads').querySelector('progress')) event.preventDefault();
});
