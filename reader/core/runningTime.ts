/**
 * Calls `expire` after the app has been running for this long. It counts ticks, because a plain
 * timeout would fire the moment a suspended phone wakes. Returns the function that cancels it.
 */
export function afterRunningFor(seconds: number, expire: () => void): () => void {
  let left = seconds;
  const timer = setInterval(() => {
    left -= 1;
    if (left > 0) return;
    clearInterval(timer);
    expire();
  }, 1000);
  return () => clearInterval(timer);
}
