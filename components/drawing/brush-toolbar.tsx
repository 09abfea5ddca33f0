import { Pressable, View } from "react-native";

import { mergeClasses } from "@/components/ui/class-names";
import { Footer } from "@/components/ui/footer";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { type Brush, INK_WIDTHS } from "@/lib/domain/drawing/drawing";
import { inkColors } from "@/theme.config";

const TOOL_OPTIONS = [
  { value: "pen", label: "Pen" },
  { value: "highlighter", label: "Highlighter" },
  { value: "line", label: "Line" },
  { value: "arrow", label: "Arrow" },
  { value: "eraser", label: "Eraser" },
] as const;

const SWATCH_CLASSES = "h-touch flex-1 items-center justify-center active:opacity-70";

export function BrushToolbar({
  brush,
  onChange,
}: {
  brush: Brush;
  onChange: (brush: Brush) => void;
}) {
  return (
    <Footer>
      <SegmentedControl
        options={TOOL_OPTIONS}
        value={brush.tool}
        onChange={(tool) => onChange({ ...brush, tool })}
      />
      <View className="-mx-2 flex-row flex-wrap">
        <View role="radiogroup" className="grow-[2] basis-60 flex-row">
          {Object.entries(inkColors).map(([name, color]) => (
            <Pressable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={color === brush.color}
              onPress={() => onChange({ ...brush, color })}
              className={SWATCH_CLASSES}
            >
              <View
                className={mergeClasses(
                  "rounded-full border-2 p-0.5",
                  color === brush.color ? "border-accent" : "border-background",
                )}
              >
                <View
                  className="h-7 w-7 rounded-full border border-muted/70"
                  style={{ backgroundColor: color }}
                />
              </View>
            </Pressable>
          ))}
        </View>
        <View role="radiogroup" className="grow basis-[120px] flex-row">
          {Object.entries(INK_WIDTHS).map(([name, width]) => (
            <Pressable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={width === brush.width}
              onPress={() => onChange({ ...brush, width })}
              className={SWATCH_CLASSES}
            >
              <View
                className={mergeClasses(
                  "h-8 w-8 items-center justify-center rounded-full border",
                  width === brush.width
                    ? "border-accent bg-accent-soft"
                    : "border-background bg-background",
                )}
              >
                <View className="rounded-full bg-foreground" style={{ width, height: width }} />
              </View>
            </Pressable>
          ))}
        </View>
      </View>
    </Footer>
  );
}
