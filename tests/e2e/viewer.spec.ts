import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { importSample } from './support/importFlow';
import { answerQuestion, startTodaysQuiz } from './support/quizFlow';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const picture = (page: Page, number: number) =>
  page.getByRole('img', { name: `PDF page ${number}`, exact: true });
const widthOf = async (locator: Locator) => Math.round((await locator.boundingBox())!.width);

async function expectPage(page: Page, number: number) {
  await expect(page.getByText(`Page ${number} of 40`)).toBeVisible();
  await expect(picture(page, number)).toHaveAttribute('aria-busy', 'false');
  await expect(picture(page, number)).toBeInViewport({ ratio: 0.1 });
}

/** The share of dark pixels on the page's picture, under the first highlight. */
const inkUnderMark = (page: Page) =>
  page
    .locator('mark')
    .first()
    .evaluate((mark) => {
      const canvas = mark.parentElement!.querySelector('canvas')!;
      const zoom = canvas.width / canvas.clientWidth;
      const { offsetLeft, offsetTop, offsetWidth, offsetHeight } = mark as HTMLElement;
      const { data } = canvas
        .getContext('2d')!
        .getImageData(offsetLeft * zoom, offsetTop * zoom, offsetWidth * zoom, offsetHeight * zoom);
      return data.filter((value, index) => index % 4 === 0 && value < 128).length / (data.length / 4);
    });

async function pinchOut(page: Page) {
  const touchscreen = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', reach: number) =>
    touchscreen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [195 - reach, 195 + reach].map((x, id) => ({ x, y: 400, id })),
    });
  await touch('touchStart', 40);
  for (const reach of [60, 70, 80]) await touch('touchMove', reach);
  await touchscreen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('the viewer shows a question’s source, and moves and zooms', async ({ page }) => {
  const protocolId = await importSample(page);

  await test.step('it opens at the cited page, with the quote shown and highlighted', async () => {
    await page.goto('/');
    await startTodaysQuiz(page);
    await answerQuestion(page);
    const source = button(page, /^Source p\. \d+$/);
    const cited = Number(/\d+/.exec(await source.innerText())![0]);
    await source.click();
    await expectPage(page, cited);
    await expect(page.getByText(/^“[^]+”$/).last()).toBeVisible();
    await expect(page.locator('mark').first()).toBeInViewport();
    expect(await inkUnderMark(page)).toBeGreaterThan(0.02);
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);

    await button(page, 'Previous page').click();
    await expectPage(page, cited - 1);
    await button(page, `Back to the quote on p. ${cited}`).click();
    await expectPage(page, cited);
  });

  await test.step('a page past the end opens the last one', async () => {
    await page.goto(`/viewer?protocolId=${protocolId}&page=999`);
    await expectPage(page, 40);
    await expect(button(page, 'Next page')).toBeDisabled();
  });

  await test.step('it jumps to a typed page, and refuses one that is not there', async () => {
    await button(page, /^Page 40 of 40/).click();
    await page.getByLabel('Page number').fill('41');
    await button(page, 'Go').click();
    await expect(page.getByText('Enter a page from 1 to 40.')).toBeVisible();
    await page.getByLabel('Page number').fill('12');
    await button(page, 'Go').click();
    await expectPage(page, 12);
  });

  await test.step('it zooms by button and by pinch, keeps its page, and draws it again sharper', async () => {
    await button(page, 'Zoom in').click();
    await expect.poll(() => widthOf(picture(page, 12))).toBe(585);
    await expect(picture(page, 12)).toHaveAttribute('width', /^11(69|70)$/);
    await expectPage(page, 12);
    await button(page, 'Zoom out').click();
    await expect.poll(() => widthOf(picture(page, 12))).toBe(390);
    await pinchOut(page);
    await expect.poll(() => widthOf(picture(page, 12))).toBe(780);
    await expectPage(page, 12);
  });

  await test.step('scrolling changes the page, and only nearby pages are kept', async () => {
    await page.mouse.move(195, 400);
    await page.mouse.wheel(0, 3000);
    await expectPage(page, 15);
    expect(await page.locator('canvas').count()).toBeLessThanOrEqual(4);
  });
});
