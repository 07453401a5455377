import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { motion } from '@/theme';

const SpringingPressable = Animated.createAnimatedComponent(Pressable);

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Everything that can be tapped shows it in the same way. */
export function Tappable({ style, pressedStyle = styles.dimmed, ...rest }: TappableProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  const size = useSharedValue(1);
  const springing = useAnimatedStyle(() => ({ transform: [{ scale: size.get() }] }));
  const hold = (down: boolean): void => {
    setPressed(down);
    size.set(withSpring(down ? motion.pressedScale : 1, { duration: 180 }));
  };
  return (
    <SpringingPressable
      role="button"
      onPressIn={() => hold(true)}
      onPressOut={() => hold(false)}
      style={[style, pressed && pressedStyle, springing]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.75 } });
