import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, themedStyles, usePalette } from '@/theme';

import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface ChoiceListProps {
  choices: string[];
  /** The indexes of `choices`, in the order they are shown. Every other index here is into `choices`. */
  order?: number[];
  correctIndex: number;
  /** Null until the answer is saved. Then the right choice and a wrong one are marked. */
  chosenIndex: number | null;
  onChoose: (index: number) => void;
  disabled?: boolean;
}

/** Lettered rows. Right and wrong each carry an icon and a word, never colour alone. */
export function ChoiceList(props: ChoiceListProps): ReactElement {
  const { choices, order = choices.map((_, index) => index), correctIndex, chosenIndex } = props;
  const styles = useStyles();
  const palette = usePalette();
  const answered = chosenIndex !== null;
  return (
    <View role="group" aria-label="Choices" style={styles.list}>
      {order.map((index, place) => {
        const letter = String.fromCharCode(65 + place);
        const mark = answered && (index === correctIndex ? 'good' : index === chosenIndex && 'bad');
        const word =
          mark === 'bad' ? 'Your answer: incorrect' : index === chosenIndex ? 'Your answer' : 'Right answer';
        const Icon = mark === 'good' ? Check : X;
        return (
          <Tappable
            key={index}
            aria-label={`${letter}. ${choices[index]}${mark ? `. ${word}` : ''}`}
            disabled={answered || props.disabled}
            onPress={() => props.onChoose(index)}
            style={[styles.row, mark && styles[mark]]}
            pressedStyle={styles.pressed}
          >
            <View style={[styles.badge, mark && { backgroundColor: palette[mark] }]}>
              {mark ? (
                <Icon size={20} strokeWidth={3} color={palette.card} />
              ) : (
                <AppText kind="strong" ink="secondary">
                  {letter}
                </AppText>
              )}
            </View>
            <View style={styles.words}>
              <AppText kind={mark ? 'strong' : 'body'} ink={answered && !mark ? 'quiet' : 'text'}>
                {choices[index]}
              </AppText>
              {mark && (
                <AppText kind="small" ink={mark}>
                  {word}
                </AppText>
              )}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    list: { gap: space.sm },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      minHeight: 58,
      paddingVertical: space.sm,
      paddingHorizontal: space.md,
      borderRadius: corner.choice,
      borderWidth: 1.5,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
    },
    pressed: { borderColor: palette.brandText, backgroundColor: palette.selected },
    good: { borderColor: palette.good, backgroundColor: palette.goodFill },
    bad: { borderColor: palette.bad, backgroundColor: palette.badFill },
    badge: {
      minWidth: 32,
      minHeight: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 10,
      backgroundColor: palette.sunken,
    },
    words: { flex: 1 },
  }),
);
