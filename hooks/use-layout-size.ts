import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "@/lib/domain/geometry";

/** Returns a view's size, null until it has one, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };
  return [size, handleLayout];
}
