import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { FillBar } from '@/components/ui/FillBar';
import { describeProgress, importFraction, type ImportProgress } from '@/domain/library/importProgress';

export function ImportBar({ progress }: { progress: ImportProgress }): ReactElement {
  return (
    <>
      <FillBar fraction={importFraction(progress)} label="Import" height={6} />
      <AppText kind="detail" ink="secondary">
        {describeProgress(progress)}
      </AppText>
    </>
  );
}
