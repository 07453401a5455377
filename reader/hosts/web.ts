import type { Host } from '@/reader/core/host';
import { browserHost } from './browser';

/** The engines are files of the web build, written by scripts/buildEngines.ts. */
export function webHost(): Host {
  return browserHost(async (engine) => `/engines/${engine}.js`);
}
