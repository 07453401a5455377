// The part of expo-file-system that the app uses, on a real folder.
import * as fs from 'node:fs';
import { basename, join } from 'node:path';

import { phone } from '@/tests/routes/support/phone';

class Entry {
  path: string;
  constructor(...parts) {
    this.path = join(...parts.map((part) => part.path ?? part.replace('file://', '')));
  }
  get uri() {
    return `file://${this.path}`;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  async move(to) {
    fs.renameSync(this.path, to.path);
  }
  async copy(to) {
    fs.copyFileSync(this.path, to.path, fs.constants.COPYFILE_EXCL);
  }
  open() {
    const descriptor = fs.openSync(this.path, 'r');
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (!idempotent || !this.exists) fs.mkdirSync(this.path);
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export const FileMode = { ReadOnly: 'r' };
export const Paths = {
  document: new Directory(phone().root, 'documents'),
  cache: new Directory(phone().root, 'cache'),
};
