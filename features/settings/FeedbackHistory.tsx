import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { StatePill } from '@/components/ui/StatePill';
import { queryKeys } from '@/constants/queryKeys';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useOnline } from '@/hooks/useOnline';
import { listFeedback } from '@/repositories/feedback';

const TONES = { Queued: 'caution', Sent: 'good', Failed: 'bad' } as const;

export function FeedbackHistory(): ReactElement {
  const { data: items = [], error } = useLocalQuery(queryKeys.feedback, listFeedback);
  const notes = {
    Queued: useOnline() ? 'Will send when the server answers' : 'Will send when online',
    Sent: null,
    Failed: 'The server refused this report',
  };
  return (
    <>
      <Notice tone="bad" message={error && 'Your earlier reports could not be loaded.'} />
      {items.length > 0 && <GroupTitle title="Your reports" />}
      {[...items].reverse().map(({ id, report, status, createdAt }) => (
        <Panel key={id}>
          <Row spread wrap>
            <AppText kind="strong">{`${report.type} · ${dayjs(createdAt).format('MMM D, HH:mm')}`}</AppText>
            <StatePill label={status} tone={TONES[status]} />
          </Row>
          <AppText selectable ink="secondary">
            {report.text}
          </AppText>
          {notes[status] && (
            <AppText kind="detail" ink={TONES[status]} role="status">
              {notes[status]}
            </AppText>
          )}
        </Panel>
      ))}
    </>
  );
}
