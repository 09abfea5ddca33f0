import { type PropsWithChildren, useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const DURATION_MS = 200;
const DISTANCE = 24;

/** Fades and lifts its content on mount. Reanimated skips this under reduced motion. */
export function SlideIn({ children }: PropsWithChildren) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS })), [progress]);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * DISTANCE }],
  }));
  return <Animated.View style={[{ flexShrink: 1 }, style]}>{children}</Animated.View>;
}
