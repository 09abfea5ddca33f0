import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Card } from "@/components/ui/card";
import { mergeClasses } from "@/components/ui/class-names";

const PULSE_DURATION_MS = 800;

const LAYOUTS = {
  cards: <CardShapes count={4} hasPill />,
  rows: <CardShapes count={6} hasPill={false} />,
  detail: (
    <BlockShapes classNames={["h-24", "h-5 w-3/4", "h-3", "h-3 w-5/6", "h-56", "h-[74px]"]} />
  ),
  chart: <BlockShapes classNames={["h-16", "h-16", "h-64", "h-40"]} />,
  chat: (
    <BlockShapes
      classNames={[
        "mt-auto h-14 w-2/3",
        "h-14 w-1/2 self-end",
        "h-20 w-3/4",
        "h-14 w-2/3 self-end",
      ]}
    />
  ),
};

export type SkeletonLayout = keyof typeof LAYOUTS;

/** A pulsing outline of the content that is loading. */
export function Skeleton({ layout }: { layout: SkeletonLayout }) {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[{ flexGrow: 1 }, style]}>
      <View accessible role="progressbar" aria-label="Loading" className="grow gap-stack">
        {LAYOUTS[layout]}
      </View>
    </Animated.View>
  );
}

function CardShapes({ count, hasPill }: { count: number; hasPill: boolean }) {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index} className="gap-stack">
      <View className="flex-row items-center gap-3">
        <View className="h-touch w-touch rounded-tile bg-border" />
        <View className="flex-1 gap-2.5">
          <BlockShapes classNames={["h-3 w-5/6", "h-3 w-1/2"]} />
        </View>
      </View>
      {hasPill && <BlockShapes classNames={["h-6 w-24"]} />}
    </Card>
  ));
}

function BlockShapes({ classNames }: { classNames: string[] }) {
  return classNames.map((className, index) => (
    <View key={index} className={mergeClasses("rounded-card bg-border", className)} />
  ));
}
