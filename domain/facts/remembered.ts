const MOST_REMEMBERED = 2000;

/** The checks read the same few lines over and over. Results are shared, so they must not be changed. */
export function remembered<T>(read: (text: string) => T): (text: string) => T {
  const known = new Map<string, T>();
  return (text) => {
    if (!known.has(text)) {
      if (known.size >= MOST_REMEMBERED) known.clear();
      known.set(text, read(text));
    }
    return known.get(text) as T;
  };
}
