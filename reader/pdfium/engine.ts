import type { Functions, WrappedPdfiumModule } from '@embedpdf/pdfium';
import type { Colour } from '@/domain/layout/rawPage';
import type { Matrix } from './frame';

type Exports = Record<keyof Functions | 'malloc' | 'free', (...args: number[]) => number> & {
  memory: WebAssembly.Memory;
};

const SCRATCH_BYTES = 2048;
const FAINTEST_ALPHA = 26;

/**
 * PDFium's C functions, called straight through WebAssembly: the package's wrappers
 * check and convert every argument, which costs more than most of the calls do.
 */
export class Engine {
  readonly call: Exports;
  /** Room for the results of one call. */
  readonly scratch: number;
  private view: DataView;
  private bytesView: Uint8Array;

  constructor(module: WrappedPdfiumModule) {
    this.call = module.pdfium.wasmExports as Exports;
    module.PDFiumExt_Init();
    this.scratch = this.call.malloc(SCRATCH_BYTES);
    this.view = new DataView(this.call.memory.buffer);
    this.bytesView = new Uint8Array(this.call.memory.buffer);
  }

  /** Views of the heap are emptied whenever it grows. */
  get bytes(): Uint8Array {
    if (this.bytesView.length === 0) {
      this.view = new DataView(this.call.memory.buffer);
      this.bytesView = new Uint8Array(this.call.memory.buffer);
    }
    return this.bytesView;
  }

  private get heap(): DataView {
    void this.bytes;
    return this.view;
  }

  float(slot: number): number {
    return this.heap.getFloat32(this.scratch + slot * 4, true);
  }

  double(slot: number): number {
    return this.heap.getFloat64(this.scratch + slot * 8, true);
  }

  int(slot: number): number {
    return this.heap.getInt32(this.scratch + slot * 4, true);
  }

  /** The six floats that the last call wrote. */
  matrix(): Matrix {
    return [this.float(0), this.float(1), this.float(2), this.float(3), this.float(4), this.float(5)];
  }

  /** The colour that `read` gives for an object, or null where it can barely be seen through. */
  colour(read: Exports[keyof Functions], object: number): Colour | null {
    if (!this.fourOf(read, object)) return 0;
    return this.int(3) < FAINTEST_ALPHA ? null : (this.int(0) << 16) | (this.int(1) << 8) | this.int(2);
  }

  /** For functions that write four results through four pointers. */
  fourOf(read: Exports[keyof Functions], handle: number): boolean {
    const at = this.scratch;
    return read(handle, at, at + 4, at + 8, at + 12) !== 0;
  }

  /** For functions that fill a buffer with text and return its length. Text too long for it is left out. */
  text(fill: (buffer: number, length: number) => number, unitBytes: 1 | 2): string {
    const length = fill(this.scratch, SCRATCH_BYTES);
    if (length > SCRATCH_BYTES) return '';
    let text = '';
    for (let at = this.scratch; at < this.scratch + length - unitBytes; at += unitBytes) {
      text += String.fromCharCode(unitBytes === 1 ? this.heap.getUint8(at) : this.heap.getUint16(at, true));
    }
    return text;
  }

  /** Lends a C string for the length of one call. */
  withName<T>(name: string, borrow: (pointer: number) => T): T {
    const pointer = this.call.malloc(name.length + 1);
    this.bytes.set([...[...name].map((letter) => letter.charCodeAt(0)), 0], pointer);
    try {
      return borrow(pointer);
    } finally {
      this.call.free(pointer);
    }
  }
}

const engines = new WeakMap<WrappedPdfiumModule, Engine>();

export function engineOf(module: WrappedPdfiumModule): Engine {
  const engine = engines.get(module) ?? new Engine(module);
  engines.set(module, engine);
  return engine;
}
