import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Long enough that the second tap of a double tap does not land on something else. */
const PAUSE_BEFORE_SCROLL_MS = 350;
/** How much of the choices stays in view above a long explanation. */
const CHOICES_KEPT_IN_VIEW = 290;

/** A new question starts at the top, and its explanation is brought into view without a swipe. */
export function useQuizScroll(
  position: number,
  answered: boolean,
): { scrollRef: RefObject<ScrollView | null>; onQuestionLayout: (event: LayoutChangeEvent) => void } {
  const scrollRef = useRef<ScrollView>(null);
  const questionHeight = useRef(0);
  const animated = !useReducedMotion();

  useEffect(() => {
    if (!answered) return scrollRef.current?.scrollTo({ y: 0, animated: false });
    const timer = setTimeout(() => {
      scrollRef.current?.scrollTo({
        y: Math.max(0, questionHeight.current - CHOICES_KEPT_IN_VIEW),
        animated,
      });
    }, PAUSE_BEFORE_SCROLL_MS);
    return () => clearTimeout(timer);
  }, [position, answered, animated]);

  return {
    scrollRef,
    onQuestionLayout: (event) => {
      questionHeight.current = event.nativeEvent.layout.height;
    },
  };
}
