import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { StatePill } from '@/components/ui/StatePill';
import { trendOf } from '@/domain/study/weakness';
import type { Standing } from '@/repositories/standings';

import { standingLook, TREND_LOOKS } from './standingLooks';

export function StandingPills({ standing }: { standing: Standing }): ReactElement {
  const { label, tone, figures } = standingLook(standing);
  const direction = trendOf(standing.recent)?.direction ?? 'steady';
  return (
    <Row wrap gap={6}>
      <StatePill label={label} tone={tone} />
      {!!figures && (
        <AppText kind="detail" ink="secondary">
          {figures}
        </AppText>
      )}
      {direction !== 'steady' && <StatePill {...TREND_LOOKS[direction]} />}
    </Row>
  );
}
