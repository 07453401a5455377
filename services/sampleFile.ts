import { Asset } from 'expo-asset';

import type { PickedFile } from './filesContract';

export async function loadSampleFile(): Promise<PickedFile> {
  const asset = await Asset.fromModule(require('@/assets/generated/sample-protocol.pdf')).downloadAsync();
  return { name: 'Sample protocol.pdf', size: 0, uri: asset.localUri ?? asset.uri };
}
