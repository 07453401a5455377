import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';

interface ReportPanelProps {
  title: string;
  detail?: string;
  children?: ReactNode;
}

/** A titled card that a screen reader can jump to. */
export function ReportPanel({ title, detail, children }: ReportPanelProps): ReactElement {
  return (
    <Panel role="region" aria-label={title}>
      <View>
        <AppText kind="heading" role="heading" aria-level={2}>
          {title}
        </AppText>
        {!!detail && (
          <AppText kind="detail" ink="quiet">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </Panel>
  );
}
