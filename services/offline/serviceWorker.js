/* global BUILD_ID, BUILD_FILES */
// Keeps one whole build in the browser, so that the web app starts with no network.

self.addEventListener('install', (event) => {
  const fresh = BUILD_FILES.map((path) => new Request(path, { cache: 'no-cache' }));
  event.waitUntil(caches.open(BUILD_ID).then((cache) => cache.addAll(fresh)));
});

self.addEventListener('message', () => self.skipWaiting());

self.addEventListener('activate', (event) => {
  const dropOlder = (names) =>
    Promise.all(names.filter((name) => name !== BUILD_ID).map((name) => caches.delete(name)));
  event.waitUntil(
    caches
      .keys()
      .then(dropOlder)
      .then(() => self.clients.claim()),
  );
});

self.addEventListener('fetch', (event) => {
  const path = event.request.mode === 'navigate' ? '/index.html' : new URL(event.request.url).pathname;
  if (!BUILD_FILES.includes(path)) return;
  const stored = caches.match(path, { cacheName: BUILD_ID, ignoreVary: true });
  event.respondWith(stored.then((response) => response ?? fetch(event.request)));
});
