// The specification's twelve acceptance checks, written once for the browser and both phone presets.
import type { AppDriver } from './driver';
import {
  answer,
  beginImport,
  countRows,
  importShortProtocol,
  playScenario,
  startScenario,
  takeQuiz,
} from './steps';

type Check = (app: AppDriver, expect: (value: unknown) => any) => Promise<void>;

export const acceptanceChecks: Record<string, Check> = {
  async '1. a fresh install shows the empty state and a 0-day streak'(app, expect) {
    await app.launch();
    await app.see('Import your first protocol');
    expect(await app.see(/^\d+-day streak$/)).toBe('0-day streak');
  },

  async '2. a 40-page text PDF goes through the stages to Ready'(app, expect) {
    await beginImport(app, await app.samples.samplePdf());
    await app.seeLabel(/^(Copying|Reading pages), in progress/);
    await app.see('It works offline from now on');
    await app.seeLabel(/^Copying, done/);
    await app.seeLabel(/^Reading pages, done\. 40 of 40 pages/);
    await app.seeLabel(/^Sectioning, done/);
    await app.seeLabel(/^Generating, done/);
    await app.tap('Open protocol');
    await app.see('Ready');
    await app.see(/^Chest Pain/);
    expect(await countRows(app, 'question')).toBeGreaterThanOrEqual(10);
  },

  async '3. a scanned PDF is read by OCR, and gives questions'(app, expect) {
    await beginImport(app, await app.samples.scannedPdf());
    await app.seeLabel(/^Reading pages, done.*2 scanned by OCR/);
    await app.see(/^(It works offline from now on|Saved as a Draft)$/);
    expect(await app.query('SELECT DISTINCT source FROM pageText')).toEqual([{ source: 'OCR' }]);
    expect(await countRows(app, 'question')).toBeGreaterThan(0);
  },

  async '4. an encrypted PDF is rejected, and nothing is saved'(app, expect) {
    await beginImport(app, await app.samples.passwordPdf());
    await app.see(/Remove the password and try again\./);
    expect(await countRows(app, 'protocol')).toBe(0);
    expect(await app.countStoredPdfs()).toBe(0);
  },

  async '5. in airplane mode a quiz of 10 completes, and is saved'(app, expect) {
    await importShortProtocol(app);
    await app.setOnline(false);
    await app.tap('Start Quiz');
    await app.tap('Start quiz');
    await takeQuiz(app, { right: 7 });
    await app.launch();
    await app.see('1-day streak');
    expect(await app.query('SELECT total, correct FROM quizSession WHERE finishedAt IS NOT NULL')).toEqual([
      { total: 10, correct: 7 },
    ]);
  },

  async '6. "Source p. N" opens the viewer on page N'(app, expect) {
    await beginImport(app, await app.samples.samplePdf());
    await app.see('It works offline from now on');
    await app.launch();
    await app.tap('Start today’s quiz');
    const { sourcePage } = await answer(app, 0, true);
    await app.tap(`Source p. ${sourcePage}`);
    await app.seePdfPage(sourcePage);
    expect(await app.see(/^Page \d+ of 40$/)).toBe(`Page ${sourcePage} of 40`);
  },

  async '7. the free scenario runs, and a second leads to the Paywall'(app, expect) {
    await importShortProtocol(app);
    await app.launch();
    await app.see(/1 left today/);
    await startScenario(app);
    await playScenario(app);
    await app.launch();
    await startScenario(app);
    await app.see('Buy the unlock');
    expect(await app.query('SELECT countedAsFree FROM scenarioRun')).toEqual([{ countedAsFree: 1 }]);
  },

  async '8. reaching the goal the day after adds 1 to the streak'(app, expect) {
    await app.setClock(new Date(2027, 4, 10, 12));
    await importShortProtocol(app);
    for (const day of [1, 2]) {
      await app.setClock(new Date(2027, 4, 9 + day, 13));
      await app.launch();
      await app.see(`${day - 1}-day streak`);
      await app.tap('Start today’s quiz');
      await takeQuiz(app);
      await app.tap('Done');
      await app.see(`${day}-day streak`);
    }
    expect(await app.query('SELECT currentDays, bestDays FROM streak')).toEqual([
      { currentDays: 2, bestDays: 2 },
    ]);
  },

  async '9. a section with 5 of 10 right is weak at 50%'(app, expect) {
    await importShortProtocol(app);
    const [{ title }] = await app.query(
      'SELECT title FROM section JOIN question ON sectionId = section.id GROUP BY title ORDER BY count(*) DESC',
    );
    for (const right of [2, 3]) {
      await app.launch();
      await app.tap(/Ready/);
      await app.tap(`Select ${title}`, 'checkbox');
      await app.tap('Start Quiz');
      await app.tap('Lower Questions');
      await app.tap('Start quiz');
      await takeQuiz(app, { total: 5, right });
    }
    await app.launch();
    await app.tap('Progress');
    await app.seeLabel(`Practice ${title}`);
    await app.see('Weak');
    expect(await app.see(/^\d+% · \d+ of \d+$/)).toBe('50% · 5 of 10');
  },

  async '10. feedback is Queued offline, and Sent once online'(app, expect) {
    await app.launch();
    await app.tap('Settings');
    await app.tap(/^Feedback and bug reports/);
    await app.setOnline(false);
    await app.type('Message', 'The chart is hard to read.');
    await app.tap('Send');
    await app.see('Queued');
    await app.see(/Will send when online/);
    expect(app.receivedFeedback()).toBe('');
    await app.setOnline(true);
    await app.see('Sent');
    expect(app.receivedFeedback()).toContain('The chart is hard to read.');
  },

  async '11. Restore brings the unlock back after a reinstall'(app, expect) {
    const openPaywall = async () => {
      await app.launch();
      await app.tap('Settings');
      await app.tap(/^Unlock/);
    };
    await openPaywall();
    await app.tap('Buy the unlock');
    await app.see(/The unlock is active/);
    await app.uninstall();
    await openPaywall();
    expect(await countRows(app, 'entitlement WHERE active')).toBe(0);
    await app.tap('Restore purchase');
    await app.see(/The unlock is active/);
    expect(await countRows(app, 'entitlement WHERE active')).toBe(1);

    await importShortProtocol(app);
    for (let played = 0; played < 2; played++) {
      await app.launch();
      await startScenario(app);
      await playScenario(app);
    }
    expect(await countRows(app, 'scenarioRun WHERE NOT countedAsFree')).toBe(2);
  },

  async '12. deleting a protocol removes its questions and its PDF'(app, expect) {
    await importShortProtocol(app);
    await app.launch();
    await app.tap('Start today’s quiz');
    await answer(app, 0, true);
    await app.launch();
    await app.tap(/Ready/);
    await app.tap('Protocol options');
    await app.tap('Delete');
    await app.see('Delete this protocol?');
    await app.tap('Delete');
    await app.see('Import your first protocol');
    for (const table of ['protocol', 'pageText', 'section', 'question', 'scenario', 'answer']) {
      expect(await countRows(app, table)).toBe(0);
    }
    expect(await app.countStoredPdfs()).toBe(0);
    expect(await app.query('SELECT scope, answered FROM dayTotal')).toEqual([{ scope: '', answered: 1 }]);
  },
};
