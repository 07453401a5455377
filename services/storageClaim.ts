/** Only one copy of a phone app runs at a time. */
export async function claimStorage(_onHeldElsewhere: () => void): Promise<void> {}
