import { CARDIAC } from './cardiac';
import { HEAT_ILLNESS, MEDICAL } from './medical';
import { MEDICATIONS } from './medications';
import type { SampleSection } from './model';
import { POLICIES } from './policies';
import { PROCEDURES } from './procedures';
import { TRAUMA } from './trauma';

export type Edition = 1 | 2;

export const SAMPLE_AGENCY = 'Larkspur Valley EMS Agency';
export const SAMPLE_NAME = 'Prehospital Care Protocols';

export const editionLabel = (edition: Edition): string =>
  edition === 1 ? 'First edition' : 'Second edition';

/** How the second edition differs. Each dose changes wherever it is printed. */
export const SECOND_EDITION = {
  added: HEAT_ILLNESS.title,
  dropped: 'Nausea and Vomiting',
  doses: [
    { drug: 'aspirin', from: '243 mg PO', to: '324 mg PO' },
    { drug: 'naloxone', from: '3 mg IN', to: '4 mg IN' },
    { drug: 'adenosine', from: '9 mg rapid', to: '6 mg rapid' },
  ],
};

const FIRST_EDITION = [...CARDIAC, ...MEDICAL, ...TRAUMA, ...MEDICATIONS, ...PROCEDURES, ...POLICIES];

export function sectionsOf(edition: Edition): SampleSection[] {
  if (edition === 1) return FIRST_EDITION;
  const kept = FIRST_EDITION.filter((section) => section.title !== SECOND_EDITION.dropped);
  // Placed early, so that the pages after it shift.
  kept.splice(1, 0, HEAT_ILLNESS);
  return JSON.parse(
    SECOND_EDITION.doses.reduce((json, { from, to }) => json.replaceAll(from, to), JSON.stringify(kept)),
  );
}
