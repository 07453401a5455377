import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Setback } from '@/features/shell/Setback';

export { AppShell as default } from '@/features/shell/AppShell';

export function ErrorBoundary({ error }: ErrorBoundaryProps): ReactElement {
  return (
    <Setback
      title="Something went wrong"
      message={`Your protocols and answers are saved. ${error.message}`}
      actionLabel="Restart the app"
      onAction={() => void reloadAppAsync()}
    />
  );
}
