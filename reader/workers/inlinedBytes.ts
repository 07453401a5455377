import { toByteArray } from 'base64-js';

const native = Uint8Array as { fromBase64?: (text: string) => Uint8Array };

/** Every worker decodes megabytes as it starts. The browser's own decoder is far quicker, but only in recent ones. */
export const inlinedBytes = native.fromBase64 ?? toByteArray;
