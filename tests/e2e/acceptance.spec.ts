import { acceptanceChecks } from '@/tests/acceptance/checks';

import { browserDriver } from './support/browserDriver';
import { expect, test } from './support/fixtures';

for (const [name, check] of Object.entries(acceptanceChecks)) {
  test(name, ({ page, backend }) => check(browserDriver(page, backend), expect));
}
