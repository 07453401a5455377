import type { Passage } from '@/domain/protocol/passage';

const POPULATION_WORDS = { adult: /adult/i, pediatric: /p(a?ed|eds)|child|infant|neonat|newborn/i };

/** Everything that governs a passage, apart from the bullets above it, outermost first. */
export function scopeParts({ headings, conditions, population, level }: Passage): string[] {
  const stated = [...new Set([...headings, ...conditions])];
  const words = stated.join(' ');
  const implied: string[] = [];
  if (population !== 'any' && !POPULATION_WORDS[population].test(words)) {
    implied.push(population === 'adult' ? 'Adult' : 'Pediatric');
  }
  if (level && !new RegExp(`\\b${level}`, 'i').test(words)) implied.push(level);
  return [...implied, ...stated];
}

export const scopeOf = (passage: Passage): string => scopeParts(passage).join(' › ');
