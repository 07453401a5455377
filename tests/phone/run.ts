// All that can be shown of the phone app without a phone or a platform SDK: see docs/phones.md.
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PDFDocument } from '@cantoo/pdf-lib';
import { chromium, type Browser } from '@playwright/test';

import { findChromium, obtainChromium, QUIET_FLAGS } from '@/scripts/support/chromium.mjs';
import { run } from '@/scripts/support/run.mjs';
import { readWhole, sourceOf } from '@/tests/support/reading';
import { passwordPdf, samplePdf, scannedPdf } from '@/tests/support/samplePdfs';

import { checkAndroidConfig, checkIosConfig, generateNativeProjects } from './nativeConfig';
import { buildReleaseBundle, type Platform } from './releaseBundle';
import { phoneReaderIn } from './webViews';

const DOSE_PAGE = 11;
const DOSE = /\d(?:\.\d+)? mg\b/g;

async function check(name: string, test: () => unknown) {
  await test();
  console.log(`✓ ${name}`);
}

/** One page of the sample twice: as text, and as a scan. */
async function textAndScan() {
  const document = await PDFDocument.load(await scannedPdf([DOSE_PAGE]));
  const [text] = await document.copyPages(await PDFDocument.load(await samplePdf()), [DOSE_PAGE - 1]);
  document.insertPage(0, text);
  return document.save();
}

async function checkReader(browser: Browser, platform: Platform, pagePath: string) {
  const phone = await phoneReaderIn(browser, platform, pagePath);

  await check(`${platform}: the embedded page can fetch no file`, async () => {
    const document = await phone.reader.open(sourceOf(await samplePdf()));
    const view = await phone.liveView();
    assert.equal(
      await view.evaluate(`fetch('engines/pdf.js').then(() => 'read', () => 'refused')`),
      'refused',
    );
    await document.close();
  });

  await check(`${platform}: a text page and a scanned page are read over the bridge`, async () => {
    const [text, scan] = (await readWhole(phone.reader, await textAndScan())).pages;
    assert.deepEqual([text!.source, scan!.source], ['Embedded', 'OCR']);
    assert.ok(text!.text.match(DOSE)!.length >= 3);
    assert.deepEqual(scan!.text.match(DOSE), text!.text.match(DOSE));
  });

  await check(`${platform}: a refusal keeps its cause`, async () => {
    await assert.rejects(phone.reader.open(sourceOf(await passwordPdf())), { failure: 'password' });
  });

  await check(
    `${platform}: reading goes on after the web view is killed, with no page read twice`,
    async () => {
      const saved: number[] = [];
      let killed = false;
      const survived = await readWhole(phone.reader, await samplePdf(), async (pages) => {
        saved.push(...pages.map((page) => page.pageNumber));
        if (killed || saved.length < 10) return;
        killed = true;
        await phone.killView();
      });
      assert.ok(killed);
      assert.equal(saved.length, survived.pages.length);
      assert.deepEqual(survived, await readWhole(phone.reader, await samplePdf()));
    },
  );

  await check(`${platform}: no web view is left, nothing threw, and nothing asked for the network`, () => {
    assert.equal(phone.viewCount(), 0);
    assert.deepEqual(phone.faults, []);
  });
}

async function main() {
  run('node', ['scripts/build.mjs', '--assets']);
  obtainChromium();
  const folder = mkdtempSync(join(tmpdir(), 'protocol-quiz-phone-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

  const native = join(folder, 'native');
  generateNativeProjects(native);
  await check('android: no backup, and only the permissions in use', () => checkAndroidConfig(native));
  await check('ios: no entitlement, usage text or background mode', () => checkIosConfig(native));

  const browser = await chromium.launch({ executablePath: findChromium(), args: QUIET_FLAGS });
  try {
    for (const platform of ['ios', 'android'] as const) {
      await checkReader(browser, platform, buildReleaseBundle(platform, join(folder, platform)));
    }
  } finally {
    await browser.close();
  }
}

void main();
