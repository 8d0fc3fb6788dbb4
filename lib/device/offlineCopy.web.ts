/** Has the browser store the app's files, and tells when a newer version's are all there. */
export async function keepOfflineCopy(onNewVersion: () => void) {
  // The development server builds no worker, and a private window may allow none.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  serviceWorker.oncontrollerchange = serviceWorker.controller && onNewVersion;
  await serviceWorker.register('/service-worker.js');
}

/** Without this, a browser that is short of space may clear the plan. */
export async function askToKeepStorage() {
  await navigator.storage.persist();
}
