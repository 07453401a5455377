import { expect, it } from 'vitest';

import { decodeChunks } from '@/domain/generation/chunkText';
import { generateForSections } from '@/jobs/generation';
import { Importer } from '@/jobs/import/importer';
import { importGeneration } from '@/jobs/import/importGeneration';
import { createNodeReader } from '@/reader/hosts/node';
import { listPageTexts } from '@/repositories/pages';
import { getProtocol, renameProtocol } from '@/repositories/protocols';
import { listScenarios } from '@/repositories/scenarios';
import { editSection, listSections } from '@/repositories/sections';
import { createMemoryFiles, pickedFromBytes } from '@/services/filesInMemory';
import { setUpGeneration } from '@/tests/support/generation';
import { samplePdf } from '@/tests/support/samplePdfs';

const PLAIN_HEADERS = [
  'accept',
  'accept-encoding',
  'connection',
  'content-length',
  'content-type',
  'host',
  'user-agent',
];

it('sends page text in the four agreed fields, and nothing else, in every request of an import', async () => {
  const { deps, db, server, world } = await setUpGeneration([]);
  world.unlocked = true;
  const parts = {
    files: createMemoryFiles(),
    reader: createNodeReader(),
    generation: importGeneration(() => deps),
  };
  const { id, done } = new Importer({ ...deps, ...parts }).begin(
    pickedFromBytes('secret-name.pdf', await samplePdf()),
  );
  await done;
  expect((await listScenarios(db, id)).length).toBeGreaterThan(0);

  const sections = await listSections(db, id);
  await db.write(async (tx) => {
    await renameProtocol(tx, id, { name: 'secret protocol', agencyLabel: 'secret agency' }, new Date());
    for (const section of sections)
      await editSection(tx, section.id, { ...section, title: 'secret section' });
  });
  const beforeRenaming = server.received.length;
  await generateForSections(
    deps,
    id,
    sections.map((section) => section.id),
  );
  expect(server.received.length).toBeGreaterThan(beforeRenaming);
  expect(new Set(server.received.map(({ body }) => body.kind))).toEqual(new Set(['questions', 'scenario']));

  const pages = await listPageTexts(db, id);
  const { fileHash } = (await getProtocol(db, id))!;
  const withheld = ['secret', id, fileHash, world.level, ...sections.map((section) => section.id)];
  for (const { method, url, headers, raw, body } of server.received) {
    expect([method, url]).toEqual(['POST', '/generate']);
    expect(Object.keys(headers).sort()).toEqual(PLAIN_HEADERS);
    expect(Object.keys(body)).toEqual(['kind', 'sectionTitle', 'category', 'chunks']);
    expect(sections.map((section) => section.extractedTitle)).toContain(body.sectionTitle);
    for (const chunk of body.chunks) {
      expect(Object.keys(chunk)).toEqual(['page', 'text']);
      expect(chunk.text.length).toBeLessThanOrEqual(6000);
    }
    for (const { page, text } of decodeChunks(body).passages) expect(pages[page - 1].text).toContain(text);
    expect(withheld.filter((word) => raw.includes(word))).toEqual([]);
  }
});
