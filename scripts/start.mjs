await import('./build.mjs');
await import('../dist/server.cjs');
