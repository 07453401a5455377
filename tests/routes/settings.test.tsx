import { phone } from './support/phone';
import { phoneDriver } from './support/phoneDriver';

const DAY_MS = 86_400_000;

let app;
beforeEach(async () => {
  app = await phoneDriver();
  await app.launch();
  await app.tap('Settings');
});
afterEach(() => app.finish());

test('a reminder needs permission, keeps to one time, and goes with all data', async () => {
  const scheduled = () => [...phone().notifications.values()];
  phone().notificationsAllowed = false;
  await app.tap('Daily reminder', 'switch');
  await app.see(/Notifications are off for this app/);
  expect(scheduled()).toEqual([]);

  phone().notificationsAllowed = true;
  await app.tap('Daily reminder', 'switch');
  await app.type('Reminder time (24-hour)', '2575');
  await app.tap('Save time');
  await app.see(/Enter a 24-hour time/);
  await app.type('Reminder time (24-hour)', '730');
  await app.tap('Save time');
  await app.see('Every day at 07:30');
  expect(scheduled()).toMatchObject([{ type: 'daily', hour: 7, minute: 30 }]);

  await app.tap('Delete all data');
  await app.tap('Delete everything');
  await app.see('Import your first protocol');
  expect(scheduled()).toEqual([]);
});

test('the unlock holds through offline starts for 7 days', async () => {
  await app.tap(/^Unlock/);
  await app.tap('Buy the unlock');
  await app.see(/The unlock is active/);
  const boughtAt = Date.now();
  await app.setOnline(false);
  for (const [days, shown] of [
    [6, 'Active'],
    [8, /^Lift the free limits/],
  ] as const) {
    await app.setClock(new Date(boughtAt + days * DAY_MS));
    await app.launch();
    await app.tap('Settings');
    await app.see(shown);
  }
  await app.setOnline(true);
  expect(await app.see('Active')).toBe('Active');
});
