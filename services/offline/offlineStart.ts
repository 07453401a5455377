/** A phone app already carries all its files. */
export async function prepareOfflineStart(): Promise<void> {}
