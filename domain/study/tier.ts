import { suitsLevel, type PageLevel, type StudyLevel } from '@/domain/protocol/level';

const TIERS = ['EMT', 'AEMT', 'Paramedic'] as const;

/** The narrowest study level that includes material of this level, as a number that SQL can compare. */
export function tierOfMaterial(level: PageLevel | null): number {
  return TIERS.findIndex((studyLevel) => suitsLevel(level, studyLevel));
}

/** Until the user has chosen a level, everything is studied. */
export function tierOfLearner(level: StudyLevel | null): number {
  return TIERS.indexOf(level === null || level === 'Everything' ? 'Paramedic' : level);
}
