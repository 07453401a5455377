import type { Host } from '@/reader/core/host';
import { browserHost } from '@/reader/hosts/browser';
import type { EngineName } from '@/reader/workers/contract';

declare global {
  interface Window {
    /** Each engine's script leaves its source here: see scripts/buildEngines.ts. */
    readerEngines?: Partial<Record<EngineName, string>>;
  }
}

/** From file://, a script tag is the only way to load a file, and a Blob the only way to start a worker. */
function loadAsBlob(engine: EngineName): Promise<string> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = `${process.env.EXPO_BASE_URL ?? ''}engines/${engine}.js`;
    script.onerror = () => reject(new Error(`${script.src} is missing: run "npm run build".`));
    script.onload = () => {
      const source = window.readerEngines?.[engine] ?? '';
      delete window.readerEngines?.[engine];
      resolve(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })));
    };
    document.head.append(script);
  });
}

export function embeddedHost(): Host {
  const addresses: Partial<Record<EngineName, Promise<string>>> = {};
  return browserHost((engine) => (addresses[engine] ??= loadAsBlob(engine)));
}
