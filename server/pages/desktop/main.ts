import type { DesktopView } from '@/protocol/desktop';

import { type CallError, disconnect, fetchView, forgetPairing, isPaired } from './api';
import { chosenProfileId, showDashboard } from './dashboard';
import { byId } from './dom';
import { onPaired, showPairingForm } from './pairingForm';
import { loadPictures } from './pictures';
import { dropUploads, uploadPhotos } from './uploads';

const REFRESH_EVERY_MS = 2000;

function say(notice: string) {
  if (byId('notice').textContent !== notice) byId('notice').textContent = notice;
}

let shown: DesktopView | undefined;

function show(view?: DesktopView) {
  if (view && view === shown) return loadPictures();
  shown = view;
  showDashboard(view);
}

async function showLatest() {
  showPairingForm(!isPaired());
  if (!isPaired()) {
    dropUploads();
    return show();
  }
  try {
    show(await fetchView());
    say('');
  } catch (error) {
    const { endsPairing, message } = error as CallError;
    if (!endsPairing) return say(`${message} Still trying…`);
    forgetPairing();
    say('This pairing was revoked or has expired. Enter a new code to pair again.');
    await showLatest();
  }
}

/** One at a time, so that a slow answer never replaces a newer one. */
let refreshing = Promise.resolve();
const refresh = () => (refreshing = refreshing.then(showLatest));

function addPhotos(files: FileList | null | undefined) {
  const profileId = chosenProfileId();
  if (profileId && files) uploadPhotos([...files], profileId, refresh);
}

const picker = byId<HTMLInputElement>('picker');
byId('add-photos').onclick = () => picker.click();
picker.onchange = () => {
  addPhotos(picker.files);
  picker.value = '';
};

// A tile's picture is a file to the browser, and dragging one must not upload it.
document.ondragstart = (event) => event.preventDefault();
document.ondragover = (event) => {
  event.preventDefault();
  document.body.classList.add('dragging');
};
document.ondragleave = () => document.body.classList.remove('dragging');
document.ondrop = (event) => {
  event.preventDefault();
  document.body.classList.remove('dragging');
  addPhotos(event.dataTransfer?.files);
};

byId('disconnect').onclick = () => byId<HTMLDialogElement>('confirm-disconnect').showModal();
byId('really-disconnect').onclick = () =>
  disconnect().then(refresh, ({ message }: Error) => say(`Not disconnected. ${message}`));

onPaired(refresh);

async function keepFresh() {
  if (!document.hidden) await refresh();
  setTimeout(keepFresh, REFRESH_EVERY_MS);
}
void keepFresh();
