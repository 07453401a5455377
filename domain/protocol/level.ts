/** From the narrowest scope of practice to the widest. */
export const PAGE_LEVELS = ['First aid', 'BLS', 'EMT', 'AEMT', 'ALS', 'Paramedic'] as const;
export type PageLevel = (typeof PAGE_LEVELS)[number];

export const STUDY_LEVELS = ['EMT', 'AEMT', 'Paramedic', 'Everything'] as const;
export type StudyLevel = (typeof STUDY_LEVELS)[number];

/** Each provider also does all that the levels below may do. ALS is read as a paramedic's scope. */
export function levelsWithin(studyLevel: StudyLevel): readonly PageLevel[] {
  if (studyLevel === 'Paramedic' || studyLevel === 'Everything') return PAGE_LEVELS;
  return PAGE_LEVELS.slice(0, PAGE_LEVELS.indexOf(studyLevel) + 1);
}

export function suitsLevel(level: PageLevel | null | undefined, studyLevel: StudyLevel): boolean {
  return !level || levelsWithin(studyLevel).includes(level);
}
