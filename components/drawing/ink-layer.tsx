import { memo } from "react";
import { View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";

import { useTheme } from "@/hooks/use-theme";
import { PAGE_WIDTH, type Stroke } from "@/lib/domain/drawing/drawing";
import { buildStrokePath } from "@/lib/domain/drawing/stroke-path";

const TRANSLUCENT_OPACITY = 0.4;

interface InkLayerProps {
  strokes: Stroke[];
  pageHeight: number;
}

/** Android redraws a whole `Svg` on each change, so finished and live ink use separate layers. */
export const InkLayer = memo(function InkLayer({ strokes, pageHeight }: InkLayerProps) {
  return (
    <View className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox={`0 0 ${PAGE_WIDTH} ${pageHeight}`}>
        {strokes.map((stroke, index) => (
          <StrokeShape key={index} stroke={stroke} />
        ))}
      </Svg>
    </View>
  );
});

const StrokeShape = memo(function StrokeShape({ stroke }: { stroke: Stroke }) {
  const { colors } = useTheme();
  const { tool, width, points } = stroke;
  const color = tool === "eraser" ? colors.muted : stroke.color;
  const opacity = tool === "highlighter" || tool === "eraser" ? TRANSLUCENT_OPACITY : 1;
  const [firstPoint] = points;
  if (firstPoint && points.length === 1) {
    return (
      <Circle
        cx={firstPoint[0]}
        cy={firstPoint[1]}
        r={width / 2}
        fill={color}
        fillOpacity={opacity}
      />
    );
  }
  return (
    <Path
      d={buildStrokePath(stroke)}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});
