/** How many pages print a text, and in how many unbroken runs. */
export interface Presence {
  pages: number;
  runs: number;
  lastPage: number;
}

export function countPresence(keysByPage: string[][]): Map<string, Presence> {
  const presence = new Map<string, Presence>();
  keysByPage.forEach((keys, page) => {
    for (const key of keys) {
      const seen = presence.get(key) ?? { pages: 0, runs: 0, lastPage: -2 };
      if (seen.lastPage === page) continue;
      seen.pages += 1;
      if (seen.lastPage < page - 1) seen.runs += 1;
      seen.lastPage = page;
      presence.set(key, seen);
    }
  });
  return presence;
}
