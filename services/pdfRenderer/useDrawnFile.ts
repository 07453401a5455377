import { useEffect, useEffectEvent, useState } from 'react';
import { stackPages, type PageSlot } from '@/domain/viewer/pageStack';
import { createPageDrawer, type PageDrawer } from '@/reader/core/pageDrawer';
import { webHost } from '@/reader/hosts/web';
import { protocolFiles } from '@/services/files';

export interface DrawnFile {
  drawer: PageDrawer;
  slots: PageSlot[];
}

/** Keeps a stored PDF open in a worker for as long as the viewer shows. Null while it opens. */
export function useDrawnFile(fileUri: string, onError: () => void): DrawnFile | null {
  const [drawn, setDrawn] = useState<DrawnFile | null>(null);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    let drawer: PageDrawer | undefined;
    let left = false;
    async function open(): Promise<void> {
      const file = await protocolFiles.open(fileUri);
      if (left) return;
      drawer = createPageDrawer(webHost(), file);
      setDrawn({ drawer, slots: stackPages(await drawer.pageSizes()) });
    }
    open().catch(() => left || reportError());
    return () => {
      left = true;
      drawer?.close();
    };
  }, [fileUri]);
  return drawn;
}
