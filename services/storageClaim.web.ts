const LOCK = 'protocol-quiz-study';
// On a reload, the page before holds the lock for a moment longer.
const PATIENCE_MS = 1000;

let claim: Promise<void> | undefined;

/** Only one tab can have the database open. Resolves when it is this tab's turn. */
export async function claimStorage(onHeldElsewhere: () => void): Promise<void> {
  if (!window.isSecureContext) {
    throw new Error(
      'Browsers let this app store data only over https or on localhost. Open it at such an address.',
    );
  }
  claim ??= new Promise((claimed) => {
    void navigator.locks.request(LOCK, () => {
      claimed();
      return new Promise(() => undefined);
    });
  });
  const timer = setTimeout(onHeldElsewhere, PATIENCE_MS);
  await claim;
  clearTimeout(timer);
  // Without this, a browser short of space may drop months of study.
  void navigator.storage.persist();
}
