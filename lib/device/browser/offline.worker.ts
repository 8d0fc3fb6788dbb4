// The service worker. It keeps one whole version of the app in a cache, and starts the app from it.
// Workbox would delete the version before as soon as this one took over, from under an open tab.

/** Written in by scripts/build-service-worker.mjs. A file's name holds its hash, so it never changes. */
declare const BUILD: { version: string; routes: string[]; upFront: string[]; onUse: string[] };

// The compiler can't load a worker's types beside a page's.
interface WorkerEvent {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
}
declare const self: {
  addEventListener(type: string, listener: (event: WorkerEvent) => void): void;
  skipWaiting(): Promise<void>;
  clients: { claim(): Promise<void> };
};

const PAGE = '/';
const FILE_PATH = /^\/(assets|_expo)\//;
const CACHE_PREFIX = 'feed-planner-';
const cacheName = CACHE_PREFIX + BUILD.version;

/** If a file fails, so does the install: the version before stays, and the next visit tries again. */
async function storeVersion() {
  // Caches are listed oldest first, and a version that is rolled back to must count as new.
  await caches.delete(cacheName);
  const cache = await caches.open(cacheName);
  const wanted = new Set([PAGE, ...BUILD.upFront]);
  if ((await olderCaches()).length > 0) {
    for (const path of [...BUILD.upFront, ...BUILD.onUse]) {
      const kept = await caches.match(path);
      if (!kept) continue;
      await cache.put(path, kept);
      wanted.delete(path);
    }
  }
  await cache.addAll([...wanted].map((path) => new Request(path, { priority: 'low' })));
  await self.skipWaiting();
}

async function olderCaches() {
  const names = await caches.keys();
  return names.filter((name, at) => name.startsWith(CACHE_PREFIX) && at < names.indexOf(cacheName));
}

async function openPage(event: WorkerEvent) {
  // This page takes the plan from any other tab, which then has no more use for its own version.
  event.waitUntil(
    olderCaches().then((names) => Promise.all(names.map((name) => caches.delete(name)))),
  );
  return (await caches.match(PAGE, { cacheName })) ?? fetch(event.request);
}

async function readFile(event: WorkerEvent, path: string) {
  const kept = await caches.match(path);
  if (kept) return kept;
  const response = await fetch(event.request);
  if (response.status === 200) {
    const copy = response.clone();
    event.waitUntil(caches.open(cacheName).then((cache) => cache.put(path, copy)));
  }
  return response;
}

self.addEventListener('install', (event) => event.waitUntil(storeVersion()));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

// The API, the desktop page and the report are left to the network.
self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (event.request.mode === 'navigate' && BUILD.routes.includes(pathname)) {
    event.respondWith(openPage(event));
  } else if (FILE_PATH.test(pathname)) {
    event.respondWith(readFile(event, pathname));
  }
});

export {};
