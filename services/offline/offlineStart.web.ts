/** Stores the build for offline use. A newer build that is already stored takes over now, before any work begins. */
export async function prepareOfflineStart(): Promise<void> {
  // Absent in some private windows, where the app still works online.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const waiting = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (waiting && navigator.serviceWorker.controller) {
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage('take over');
  }
  navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}
