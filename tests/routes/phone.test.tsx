import { Platform } from 'react-native';

import { countRows } from '@/tests/acceptance/steps';

import { phone } from './support/phone';
import { phoneDriver } from './support/phoneDriver';

const system = Platform.OS;
let app;
beforeEach(async () => (app = await phoneDriver()));
afterEach(() => app.finish());

test('the documents folder is kept out of iCloud', async () => {
  await app.launch();
  expect(phone().excludedFromBackup).toEqual(system === 'ios' ? [`${phone().root}/documents`] : []);
});

test('the bundled sample imports, and Delete all data takes it away', async () => {
  await app.launch();
  await app.tap('Import your first protocol');
  await app.tap(/Try the sample protocol/);
  await app.see('It works offline from now on');

  await app.launch();
  await app.tap('Settings');
  await app.tap(/^Delete all data/);
  await app.tap('Delete everything');
  await app.see('Import your first protocol');
  expect(await countRows(app, 'protocol')).toBe(0);
  expect(await app.countStoredPdfs()).toBe(0);
});

test('a database from a newer release gives a message, not a blank screen', async () => {
  await phone().sqlite.script('PRAGMA user_version = 999');
  await app.launch('The app could not start');
  expect(await app.see(/newer version/)).toContain('Nothing was changed');
});
