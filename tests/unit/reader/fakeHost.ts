import { expose, type Endpoint } from 'comlink';

import type { ByteSource, ReadPage } from '@/reader/contract';
import type { Host } from '@/reader/core/host';

interface Faults {
  pageCount?: number;
  cores?: number;
  scans?: number[];
  crashesOn?: number[];
  hangsOn?: number[];
  /** OCR fails this many times before it works. */
  ocrFailures?: number;
}

const page = (pageNumber: number, layout: string): ReadPage => ({
  pageNumber,
  source: layout === 'scan' ? 'OCR' : 'Embedded',
  layout,
});

/** A host whose workers are message ports in this thread, and fail on demand. */
export function fakeHost({ pageCount = 40, cores = 2, scans = [], ...faults }: Faults = {}) {
  const alive = new Set<object>();
  const seen = { mostAlive: 0, hung: 0 };
  let ocrFailures = faults.ocrFailures ?? 0;

  const host: Host = {
    cores,
    memoryBudgetMb: 1024,
    async spawn() {
      const { port1, port2 } = new MessageChannel();
      let crash: (cause: unknown) => void;
      let read: ByteSource['read'];
      const never = new Promise<never>(() => undefined);
      const engine = {
        start: (_size: number, reader: ByteSource['read']) => void (read = reader),
        open: () => read(0, 1).then(() => ({ pageCount })),
        readText(numbers: number[]) {
          if (numbers.some((number) => faults.hangsOn?.includes(number))) return (seen.hung += 1) && never;
          if (numbers.some((number) => faults.crashesOn?.includes(number))) {
            crash(new Error('Trap'));
            return never;
          }
          return {
            pages: numbers.filter((number) => !scans.includes(number)).map((number) => page(number, 'text')),
            scans: numbers.filter((number) => scans.includes(number)),
          };
        },
        drawScan: () => ({ pixels: new Uint8Array(1) }),
        recognise() {
          if (ocrFailures-- > 0) throw new Error('Out of memory');
        },
        layOutScan: (number: number) => page(number, 'scan'),
        layOutUnreadable: (number: number) => page(number, 'unreadable'),
        assemble: (pages: ReadPage[]) => ({ pages }),
      };
      expose(engine, port2 as Endpoint);
      alive.add(engine);
      seen.mostAlive = Math.max(seen.mostAlive, alive.size);
      return {
        endpoint: port1 as Endpoint,
        onCrash: (listener) => void (crash = listener),
        terminate() {
          alive.delete(engine);
          port1.close();
        },
      };
    },
  };
  return { host, alive, seen };
}
