export interface Reminders {
  /** Daily, at a local HH:mm. Rejects with a message that the user can read. */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
}
