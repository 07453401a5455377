import { run } from './support/run.mjs';

run('node', ['scripts/build.mjs', '--assets']);
for (const step of ['lint', 'format:check', 'types', 'test:unit', 'test:routes', 'test:e2e'])
  run('npm', ['run', step]);
