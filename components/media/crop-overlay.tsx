import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { type CropArea, type CropCorner, moveCropArea, moveCropCorner } from "@/lib/domain/crop";
import type { Point } from "@/lib/domain/geometry";

const CORNERS: CropCorner[] = [
  { vertical: "top", horizontal: "left" },
  { vertical: "top", horizontal: "right" },
  { vertical: "bottom", horizontal: "left" },
  { vertical: "bottom", horizontal: "right" },
];

interface CropOverlayProps {
  area: CropArea;
  frameWidth: number;
  frameHeight: number;
  onChange: (update: (area: CropArea) => CropArea) => void;
}

/** Dims what lies outside `area`, and lets the user drag the area and its corners. */
export function CropOverlay({ area, frameWidth, frameHeight, onChange }: CropOverlayProps) {
  const createDrag = (move: (area: CropArea, offset: Point) => CropArea) =>
    Gesture.Pan()
      .minDistance(0)
      .runOnJS(true)
      .onChange(({ changeX, changeY }) =>
        onChange((current) => move(current, [changeX / frameWidth, changeY / frameHeight])),
      );

  const left = area.left * frameWidth;
  const top = area.top * frameHeight;
  const right = (1 - area.right) * frameWidth;
  const bottom = (1 - area.bottom) * frameHeight;

  return (
    <>
      <View
        className="absolute inset-0 border-black/60"
        style={{
          borderLeftWidth: left,
          borderTopWidth: top,
          borderRightWidth: right,
          borderBottomWidth: bottom,
        }}
      />
      <GestureDetector gesture={createDrag(moveCropArea)}>
        <View
          collapsable={false}
          className="absolute border-2 border-primary"
          style={{ left, top, right, bottom }}
        />
      </GestureDetector>
      {CORNERS.map((corner) => {
        const label = `Crop corner, ${corner.vertical} ${corner.horizontal}`;
        return (
          <GestureDetector
            key={label}
            gesture={createDrag((current, offset) => moveCropCorner(current, corner, offset))}
          >
            <View
              accessible
              role="img"
              aria-label={label}
              collapsable={false}
              className="absolute -ml-[22px] -mt-[22px] h-touch w-touch items-center justify-center"
              style={{
                left: area[corner.horizontal] * frameWidth,
                top: area[corner.vertical] * frameHeight,
              }}
            >
              <View className="h-6 w-6 rounded-full border-[3px] border-white bg-primary" />
            </View>
          </GestureDetector>
        );
      })}
    </>
  );
}
