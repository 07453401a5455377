import { acceptanceChecks } from '@/tests/acceptance/checks';

import { phoneDriver } from './support/phoneDriver';

let app;
beforeEach(async () => (app = await phoneDriver()));
afterEach(() => app.finish());

for (const [name, check] of Object.entries(acceptanceChecks)) test(name, () => check(app, expect));
