import { obtainChromium } from './support/chromium.mjs';
import { run } from './support/run.mjs';

await import('./build.mjs');
obtainChromium();
run('playwright', ['test', ...process.argv.slice(2)]);
