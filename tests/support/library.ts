import type { Category, Protocol } from '@/domain/protocol/model';
import type { Passage } from '@/domain/protocol/passage';
import type { AssembledProtocol } from '@/domain/reading/assembled';
import { newId } from '@/repositories/newId';
import { insertProtocol } from '@/repositories/protocols';
import { saveAssembledProtocol } from '@/repositories/reading';
import type { Database } from '@/services/database/database';
import { fileUriFor } from '@/services/filesContract';

export interface SeedSection {
  title: string;
  category?: Category;
  passages?: (string | (Partial<Passage> & { text: string }))[];
}

const DEFAULT_SECTIONS: SeedSection[] = [
  {
    title: 'Chest Pain',
    passages: [{ text: 'Aspirin 324 mg PO', headings: ['Adult'], population: 'adult' }],
  },
  { title: 'Naloxone', category: 'Medication', passages: ['Naloxone 2 mg IN, may repeat every 3 minutes'] },
];

/** Section N is on page N. */
export function assembledFrom(sections: SeedSection[]): AssembledProtocol {
  const passages = sections
    .flatMap((section, sectionIndex) =>
      (section.passages ?? []).map((passage) => ({
        sectionIndex,
        page: sectionIndex + 1,
        box: { x: 0.1, y: 0.1, width: 0.8, height: 0.02 },
        isHeading: false,
        parent: null,
        headings: [],
        population: 'any' as const,
        level: null,
        conditions: [],
        doubts: [],
        ...(typeof passage === 'string' ? { text: passage } : passage),
      })),
    )
    .map((passage, ordinal) => ({ ...passage, ordinal }));
  return {
    suggestedName: null,
    suggestedAgency: null,
    findings: [],
    passages,
    sections: sections.map(({ title, category = 'Treatment' }, index) => ({
      title,
      category,
      startPage: index + 1,
      endPage: index + 1,
    })),
    pages: sections.map((_, index) => ({
      pageNumber: index + 1,
      source: 'Embedded',
      text: passages
        .filter((passage) => passage.page === index + 1)
        .map((passage) => passage.text)
        .join('\n'),
    })),
  };
}

/** A Ready protocol with no file and no questions. */
export async function seedProtocol(
  db: Database,
  { sections = DEFAULT_SECTIONS, ...overrides }: Partial<Protocol> & { sections?: SeedSection[] } = {},
) {
  const id = overrides.id ?? newId();
  const protocol: Protocol = {
    id,
    name: 'Test County Protocols',
    agencyLabel: 'Test County EMS',
    fileUri: fileUriFor(id),
    pageCount: sections.length,
    fileHash: id,
    status: 'Ready',
    errorMessage: null,
    isSample: false,
    replacesId: null,
    createdAt: '2026-01-01T00:00:00.000Z',
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
  return db.write(async (tx) => {
    await insertProtocol(tx, protocol);
    const assembled = { ...assembledFrom(sections), suggestedAgency: protocol.agencyLabel };
    return { protocol, sections: await saveAssembledProtocol(tx, id, assembled) };
  });
}
