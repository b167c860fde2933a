import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { durations } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it shows the press, gives a haptic tick and dims when disabled. */
export function Touchable({ onPress, style, role = 'button', disabled, ...props }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const pressedOpacity = isPressed ? 0.8 : 1;
  // A busy control is disabled too, but its label must stay legible.
  const isDimmed = disabled && !props['aria-busy'];

  return (
    <AnimatedPressable
      {...props}
      role={role}
      disabled={disabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      style={[
        style,
        {
          opacity: isDimmed ? 0.5 : pressedOpacity,
          transform: [{ scale: isPressed && !isMotionReduced ? 0.97 : 1 }],
          transitionProperty: 'transform',
          transitionDuration: durations.press,
        },
      ]}
    />
  );
}
