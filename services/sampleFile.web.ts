import { Asset } from 'expo-asset';

import type { PickedFile } from './filesContract';

export async function loadSampleFile(): Promise<PickedFile> {
  const { uri } = Asset.fromModule(require('@/assets/generated/sample-protocol.pdf'));
  const response = await fetch(uri);
  if (!response.ok) throw new Error('The sample could not be loaded.');
  const blob = await response.blob();
  return { name: 'Sample protocol.pdf', size: blob.size, uri, blob };
}
