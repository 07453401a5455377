import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { writeMoreQuestions } from '@/stores/generationWork';
import { space } from '@/theme';

import { openStudy } from './links';
import { useMoreQuestions } from './useMoreQuestions';

interface StudyActionsProps {
  protocolId: string;
  sectionIds: string[];
  onClear: () => void;
}

function SelectionBar({ protocolId, sectionIds, onClear }: StudyActionsProps): ReactElement {
  const more = useMoreQuestions(() => writeMoreQuestions(protocolId, sectionIds));
  return (
    <>
      <Notice {...more.notice} />
      <Row wrap>
        <IconButton icon={X} label="Clear selection" onPress={onClear} />
        <AppText kind="strong" role="status" style={styles.count}>
          {sectionIds.length} selected
        </AppText>
        <ActionButton
          look="plain"
          size="compact"
          icon={Plus}
          label="More questions"
          busy={more.busy}
          onPress={more.start}
          style={styles.flush}
        />
      </Row>
    </>
  );
}

/** With nothing selected, these study the whole protocol. */
export function StudyActions(props: StudyActionsProps): ReactElement {
  const { protocolId, sectionIds } = props;
  return (
    <>
      {sectionIds.length > 0 && <SelectionBar {...props} />}
      <Row wrap>
        <ActionButton
          size="foot"
          look="outlined"
          label="Start Scenario"
          onPress={() => openStudy('/scenario/start', protocolId, sectionIds)}
          style={styles.action}
        />
        <ActionButton
          size="foot"
          label="Start Quiz"
          onPress={() => openStudy('/quiz/setup', protocolId, sectionIds)}
          style={styles.action}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1 },
  flush: { paddingHorizontal: space.xs },
  action: { flexGrow: 1, paddingHorizontal: space.md },
});
