import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion, space } from '@/theme';

const LAST_STAGGERED = 6;

/** Fades a card in from below, after those before it. */
export function Rise({ order = 0, children }: { order?: number; children: ReactNode }): ReactElement {
  const shown = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    shown.set(
      withDelay(
        Math.min(order, LAST_STAGGERED) * motion.staggerMs,
        withTiming(1, { duration: motion.riseMs }),
      ),
    );
  }, [order, shown]);
  const rising = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * space.md }],
  }));
  return <Animated.View style={rising}>{children}</Animated.View>;
}
