import { MAX_NAME_LENGTH } from '@/domain/protocol/model';

/** On one line and within the limit, never cut inside a character. Null when nothing is left. */
export function fittedName(text: string | null): string | null {
  const line = (text ?? '').replace(/[\s\u0000-\u001f]+/g, ' ').trim();
  if (line.length <= MAX_NAME_LENGTH) return line || null;
  const start = line.slice(0, MAX_NAME_LENGTH - 1).replace(/[\ud800-\udbff]$/, '');
  return `${start.trimEnd()}…`;
}

/** What a protocol is called until its pages suggest better. */
export function nameFromFile(fileName: string): string {
  return fittedName(fileName.replace(/\.pdf$/i, '').replace(/_/g, ' ')) ?? 'Untitled protocol';
}
