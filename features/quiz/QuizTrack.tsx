import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QuizItem } from '@/repositories/quizzes';
import { corner, frame, space, themedStyles } from '@/theme';

/** A thin bar with a segment for each question. */
export function QuizTrack({ items, current }: { items: QuizItem[]; current: QuizItem }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Questions answered"
      aria-valuemin={0}
      aria-valuemax={items.length}
      aria-valuenow={items.filter((item) => item.chosenIndex !== null).length}
      style={[styles.track, { gap: items.length > 20 ? 1 : space.xs }]}
    >
      {items.map((item) => (
        <View
          key={item.position}
          style={[
            styles.segment,
            item === current && styles.current,
            item.chosenIndex !== null &&
              (item.chosenIndex === item.question.correctIndex ? styles.right : styles.wrong),
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      paddingHorizontal: frame.margin,
      paddingVertical: 10,
    },
    segment: { flex: 1, height: 6, borderRadius: corner.pill, backgroundColor: palette.hairline },
    current: { backgroundColor: palette.gold },
    right: { backgroundColor: palette.good },
    wrong: { backgroundColor: palette.bad },
  }),
);
