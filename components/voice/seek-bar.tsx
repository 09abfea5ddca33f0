import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { ProgressBar } from "@/components/ui/progress-bar";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { clamp } from "@/lib/domain/geometry";

const ACCESSIBILITY_STEP_SECONDS = 5;
/** Horizontal movement that starts a drag. Vertical movement scrolls the screen. */
const DRAG_THRESHOLD = 6;

interface SeekBarProps {
  position: number;
  duration: number;
  onSeek: (position: number) => void;
}

export function SeekBar({ position, duration, onSeek }: SeekBarProps) {
  const [size, handleLayout] = useLayoutSize();
  const seekTo = (seconds: number) => onSeek(clamp(seconds, 0, duration));
  const seekToTouch = ({ x }: { x: number }) => {
    if (size) seekTo((x / size.width) * duration);
  };
  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .runOnJS(true)
      .onUpdate(seekToTouch),
    Gesture.Tap().withTestId("seek").runOnJS(true).onEnd(seekToTouch),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Playback position"
        aria-valuemin={0}
        aria-valuemax={duration}
        aria-valuenow={Math.round(position)}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          seekTo(
            position +
              ACCESSIBILITY_STEP_SECONDS * (nativeEvent.actionName === "increment" ? 1 : -1),
          )
        }
        onLayout={handleLayout}
        className="h-touch flex-1 justify-center"
      >
        <ProgressBar fraction={position / duration} />
      </View>
    </GestureDetector>
  );
}
