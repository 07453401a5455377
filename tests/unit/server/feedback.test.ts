import { appendFile, readdir, readFile, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it, vi } from 'vitest';

import { feedbackPath, loadFeedback, MAX_FEEDBACK_FILE_BYTES } from '@/server/feedbackFile';
import { listFeedback } from '@/server/listFeedback';
import { feedbackReport, startBackend, temporaryFolder } from '@/tests/support/backend';

describe('POST /feedback', () => {
  it('has the report on disk, and no address, when it answers 204', async () => {
    const { post, dataDir } = await startBackend();
    expect((await post('/feedback', feedbackReport)).status).toBe(204);
    expect(JSON.parse(await readFile(feedbackPath(dataDir), 'utf8'))).toEqual({
      ...feedbackReport,
      receivedAt: expect.any(String),
    });
  });

  it('keeps device details only when the toggle is on', async () => {
    const { post, dataDir } = await startBackend();
    const device = { os: 'Android 15' };
    await post('/feedback', { ...feedbackReport, device });
    await post('/feedback', { ...feedbackReport, device, includeDevice: true });
    expect((await loadFeedback(dataDir)).map((report) => report.device)).toEqual([undefined, device]);
  });

  it.each([
    [{ text: 'Too short' }, 'text: Write at least 10'],
    [{ text: 'x'.repeat(2001) }, 'text: Keep it to 2000'],
    [{ type: 'Praise' }, 'type:'],
    [{ email: 'medic@example.org' }, 'email'],
  ])('refuses %#, says why and saves nothing', async (change, reason) => {
    const { post, dataDir } = await startBackend();
    const response = await post('/feedback', { ...feedbackReport, ...change });
    expect([response.status, (await response.json()).error]).toEqual([400, expect.stringContaining(reason)]);
    expect(await readdir(dataDir)).toEqual([]);
  });

  it('answers 5xx, so that the app keeps the report, when it cannot be saved', async () => {
    const notAFolder = path.join(await temporaryFolder(), 'file');
    await writeFile(notAFolder, '');
    const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
    const broken = await startBackend({ DATA_DIR: notAFolder });
    expect((await broken.post('/feedback', feedbackReport)).status).toBe(500);
    expect(logged).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('EEXIST'));
    logged.mockRestore();

    const full = await startBackend();
    await full.post('/feedback', feedbackReport);
    await truncate(feedbackPath(full.dataDir), MAX_FEEDBACK_FILE_BYTES);
    expect((await full.post('/feedback', feedbackReport)).status).toBe(507);
  });

  it('loses nothing after a line that a crash cut short', async () => {
    const { post, dataDir } = await startBackend();
    await post('/feedback', feedbackReport);
    await appendFile(feedbackPath(dataDir), '\n{"receivedAt":"20');
    await post('/feedback', feedbackReport);
    expect(await loadFeedback(dataDir)).toHaveLength(2);
  });
});

describe('reading feedback', () => {
  it('prints each report without its control characters', async () => {
    const { post, dataDir } = await startBackend();
    expect(await listFeedback(dataDir)).toMatch(/^0 reports in /);
    await post('/feedback', { ...feedbackReport, text: 'First line\u001b[2J\nSecond line' });
    expect(await listFeedback(dataDir)).toMatch(
      /Z {2}Bug\n {4}First line \[2J\n {4}Second line\n\n1 report in /,
    );
  });
});
