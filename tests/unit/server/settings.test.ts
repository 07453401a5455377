import { spawnSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { modelArguments } from '@/scripts/model/llamaArguments';
import { announceLocalModel } from '@/server/localModel';
import { dataDirOf, readSettings } from '@/server/settings';
import { temporaryFolder } from '@/tests/support/backend';

describe('settings', () => {
  it('listen on loopback, trust no proxy and keep data in the home folder unless told', async () => {
    expect(readSettings({ DATA_DIR: await temporaryFolder(), HOST: '' })).toMatchObject({
      host: '127.0.0.1',
      trustedProxies: [],
      model: null,
    });
    expect(path.dirname(dataDirOf({}))).toBe(homedir());
  });

  it.each([
    [{ PORT: 'eighty' }, 'PORT'],
    [{ MODEL_URL: 'http://127.0.0.1:1/v1' }, 'together'],
    [{ MODEL_URL: 'localhost:8080', MODEL_NAME: 'small' }, 'MODEL_URL'],
  ])('refuse %j', (env, reason) => expect(() => readSettings(env)).toThrow(reason));

  it('take the local model while it runs, unless another is named', async () => {
    const DATA_DIR = await temporaryFolder();
    const note = { url: 'http://127.0.0.1:1/v1', name: 'local', apiKey: 'key' };
    const takeDown = announceLocalModel(DATA_DIR, { ...note, pid: process.pid });
    expect(readSettings({ DATA_DIR }).model).toEqual({ ...note, concurrency: 1 });
    expect(
      readSettings({ DATA_DIR, MODEL_URL: 'http://127.0.0.1:2/v1', MODEL_NAME: 'named' }).model,
    ).toMatchObject({
      name: 'named',
      apiKey: null,
    });
    takeDown();
    expect(readSettings({ DATA_DIR }).model).toBeNull();

    announceLocalModel(DATA_DIR, { ...note, pid: spawnSync(process.execPath, ['--version']).pid });
    expect(readSettings({ DATA_DIR }).model).toBeNull();
  });
});

describe('the model that `npm run model` is given', () => {
  it('may be on the hub, in a file or in a folder', async () => {
    const folder = await temporaryFolder();
    expect(modelArguments('maker/Small-GGUF:Q4_0', folder).flags).toEqual([
      '--hf-repo',
      'maker/Small-GGUF:Q4_0',
    ]);
    expect(() => modelArguments('.', folder)).toThrow('holds no .gguf');
    expect(() => modelArguments('models/small.gguf', folder)).toThrow('is not a file');

    const file = path.join(folder, 'small.gguf');
    await writeFile(file, '');
    expect(modelArguments('.', folder)).toEqual({ name: 'small', flags: ['--model', file] });
    await writeFile(path.join(folder, 'large.gguf'), '');
    expect(() => modelArguments('.', folder)).toThrow('several models');
    expect(modelArguments('small.gguf', folder).name).toBe('small');
  });
});
