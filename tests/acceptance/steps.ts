import type { AppDriver } from './driver';

const escaped = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** From a fresh install to Import Progress. */
export async function beginImport(app: AppDriver, pdf: Uint8Array) {
  await app.launch();
  await app.tap('Import your first protocol');
  await app.pick('Choose PDF', pdf);
}

/** From a fresh install to Protocol Detail, with the first pages of the sample. */
export async function importShortProtocol(app: AppDriver) {
  await beginImport(app, await app.samples.pdfOfPages(6));
  await app.see('It works offline from now on');
  await app.tap('Open protocol');
}

/** Answers the quiz's question at this position, and returns it as stored. */
export async function answer(app: AppDriver, position: number, rightly: boolean) {
  await app.see(new RegExp(`^Question ${position + 1} of`));
  const [question] = await app.query(
    `SELECT question.* FROM quizItem JOIN question ON question.id = questionId
     WHERE position = ${position} AND chosenIndex IS NULL`,
  );
  const options = JSON.parse(question.options);
  const choice = options[(question.correctIndex + (rightly ? 0 : 1)) % options.length];
  await app.tap(new RegExp(`^[A-D]\\. ${escaped(choice)}$`));
  await app.see(rightly ? 'Correct' : 'Incorrect');
  return question;
}

/** Answers the open quiz, the first `right` questions rightly, and ends on Results. */
export async function takeQuiz(
  app: AppDriver,
  { total = 10, right = total }: { total?: number; right?: number } = {},
) {
  for (let position = 0; position < total; position++) {
    await answer(app, position, position < right);
    await app.tap(position < total - 1 ? 'Next question' : 'See results');
  }
  await app.see(`${right} of ${total} correct`);
}

/** From Home to the first stage. */
export async function startScenario(app: AppDriver) {
  await app.tap(/Ready/);
  await app.tap('Start Scenario');
}

/** Plays the open scenario to its debrief. */
export async function playScenario(app: AppDriver) {
  const stages = Number((await app.see(/^Stage 1 of \d+/i)).match(/of (\d+)/i)![1]);
  for (let stage = 1; stage <= stages; stage++) {
    await app.see(new RegExp(`^Stage ${stage} of`, 'i'));
    await app.tap(/^A\. /);
    await app.see(/^Source p\. \d+$/);
    await app.tap(stage < stages ? 'Next stage' : 'See debrief');
  }
  await app.see('Done');
}

export async function countRows(app: AppDriver, from: string) {
  return (await app.query(`SELECT count(*) AS n FROM ${from}`))[0].n;
}
