import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { goHome } from '@/hooks/goBack';

import { ActionButton } from './ActionButton';
import { BlankSlate } from './BlankSlate';
import { LoadingRows } from './LoadingRows';
import { ScreenFrame } from './ScreenFrame';

interface PendingScreenProps {
  title: string;
  query: Pick<UseQueryResult, 'isPending' | 'isFetching' | 'error' | 'refetch'>;
}

/** What a screen shows while it has no data: it is loading, the read failed, or the thing is gone. */
export function PendingScreen({ title, query }: PendingScreenProps): ReactElement {
  return (
    <ScreenFrame title={title}>
      {query.isPending || query.isFetching ? (
        <LoadingRows />
      ) : query.error ? (
        <BlankSlate
          icon={CircleAlert}
          tone="bad"
          title="This could not be loaded"
          message={query.error.message}
        >
          <ActionButton label="Try again" onPress={query.refetch} />
        </BlankSlate>
      ) : (
        <BlankSlate icon={SearchX} title="This is no longer here" message="It may have been deleted.">
          <ActionButton label="Go to Home" onPress={goHome} />
        </BlankSlate>
      )}
    </ScreenFrame>
  );
}
