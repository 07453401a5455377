import base from '../../playwright.config.mjs';

export default { ...base, testDir: '.', outputDir: '../../test-results/package', workers: 1 };
