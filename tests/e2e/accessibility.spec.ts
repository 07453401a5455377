import { AxeBuilder } from '@axe-core/playwright';

import { browserDriver } from './support/browserDriver';
import { expect, test } from './support/fixtures';
import { doubleText, layoutFaults } from './support/layoutFaults';
import { tourScreens } from './support/tour';

test.describe.configure({ timeout: 600_000 });

test('no screen has a serious axe finding, light or dark', async ({ page, backend }, { outputDir }) => {
  const findings: string[] = [];
  await tourScreens(page, browserDriver(page, backend), async (name) => {
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.screenshot({ path: `${outputDir}/${name}-${colorScheme}.png` });
      const axe = new AxeBuilder({ page }).setLegacyMode();
      const { violations } = await (colorScheme === 'dark' ? axe.withRules('color-contrast') : axe).analyze();
      for (const { id, impact, nodes } of violations) {
        if (impact === 'serious' || impact === 'critical')
          findings.push(`${name}, ${colorScheme}: ${id} ${nodes[0].html}`);
      }
    }
  });
  expect(findings).toEqual([]);
});

test('nothing is cut off at 320 points wide, at 100% or 200% text', async ({ page, backend }, {
  outputDir,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const faults: string[] = [];
  await tourScreens(page, browserDriver(page, backend), async (name) => {
    faults.push(...(await layoutFaults(page)).map((fault) => `${name}: ${fault}`));
    const undo = await doubleText(page);
    await page.screenshot({ path: `${outputDir}/${name}.png` });
    faults.push(...(await layoutFaults(page)).map((fault) => `${name} at 200%: ${fault}`));
    await undo();
  });
  expect(faults).toEqual([]);
});
