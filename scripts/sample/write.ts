import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { buildSample } from './buildSample';

const target = join(__dirname, '../../assets/generated/sample-protocol.pdf');

async function writeSample(): Promise<void> {
  await mkdir(dirname(target), { recursive: true });
  await writeFile(target, await buildSample());
}

void writeSample();
