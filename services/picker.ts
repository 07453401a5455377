import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './filesContract';

/** Null when the user closes the picker. */
export async function pickPdf(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    // The second type lets in a download that lost its extension.
    type: ['application/pdf', 'application/octet-stream'],
    // Android may refuse to read a content:// address later.
    copyToCacheDirectory: true,
  });
  const asset = assets?.[0];
  return asset ? { name: asset.name, size: asset.size ?? 0, uri: asset.uri, blob: asset.file } : null;
}
