import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/theme';

import { AppText } from './AppText';
import { Row } from './Row';

/** "Correct" or "Incorrect", shown with an icon and spoken with the right answer. */
export function AnswerVerdict({
  correct,
  rightAnswer,
}: {
  correct: boolean;
  rightAnswer: string;
}): ReactElement {
  const ink = correct ? 'good' : 'bad';
  const Icon = correct ? CircleCheck : CircleX;
  const spoken = correct ? 'Correct' : `Incorrect. The right answer is ${rightAnswer}`;
  useAnnouncement(spoken);
  return (
    <Row accessible role="alert" aria-label={spoken}>
      <Icon size={24} color={usePalette()[ink]} />
      <AppText kind="heading" ink={ink} style={styles.word}>
        {correct ? 'Correct' : 'Incorrect'}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ word: { flexShrink: 1 } });
