import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Card } from "@/components/ui/card";

const CARD_COUNT = 4;
const PULSE_DURATION_MS = 800;

export function LoadingPlaceholder() {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={style}>
      <View accessible role="progressbar" aria-label="Loading" className="gap-stack">
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <Card key={index} className="gap-stack">
            <View className="flex-row items-center gap-3">
              <View className="h-touch w-touch rounded-tile bg-border" />
              <View className="flex-1 gap-2.5">
                <View className="h-3 w-5/6 rounded-full bg-border" />
                <View className="h-3 w-1/2 rounded-full bg-border" />
              </View>
            </View>
            <View className="h-6 w-24 rounded-full bg-border" />
          </Card>
        ))}
      </View>
    </Animated.View>
  );
}
