/** Unique on one device, which is as far as an id ever travels. Ids sort by age. */
export function newId(): string {
  return Date.now().toString(36) + Math.random().toString(36).slice(2, 12).padEnd(10, '0');
}
