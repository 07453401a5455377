import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useMoreQuestions } from '@/features/library/useMoreQuestions';
import { writeMoreQuestions } from '@/stores/generationWork';

interface WaysForwardProps {
  protocolId: string;
  sectionIds: string[];
  /** Absent when nothing is narrowed. */
  onWiden?: () => void;
}

/** What to do when too few questions match. */
export function WaysForward({ protocolId, sectionIds, onWiden }: WaysForwardProps): ReactElement {
  const more = useMoreQuestions(() => writeMoreQuestions(protocolId, sectionIds));
  return (
    <>
      <Notice {...more.notice} />
      <Row wrap>
        {onWiden && (
          <ActionButton
            label="Use all sections"
            look="soft"
            size="compact"
            onPress={onWiden}
            style={styles.way}
          />
        )}
        {sectionIds.length > 0 && (
          <ActionButton
            label="Write more"
            spokenLabel="Write more questions"
            look="soft"
            size="compact"
            busy={more.busy}
            onPress={more.start}
            style={styles.way}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ way: { flexGrow: 1 } });
