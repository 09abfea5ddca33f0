import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { clamp, type Size } from "@/lib/domain/geometry";

const MIN_ASPECT_RATIO = 0.6;
const MAX_ASPECT_RATIO = 4;

/** A full-width box in the shape of an image, with `controls` in its top corner. */
export function ImageFrame({
  size,
  controls,
  children,
}: PropsWithChildren<{ size: Size; controls?: ReactNode }>) {
  const aspectRatio = clamp(size.width / size.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  return (
    <View className="overflow-hidden rounded-control border border-border">
      <View className="w-full bg-white" style={{ aspectRatio }}>
        {children}
      </View>
      <View className="absolute right-2 top-0.5 flex-row gap-1.5">{controls}</View>
    </View>
  );
}
