import type { Stroke } from "@/lib/domain/drawing/drawing";
import type { Point } from "@/lib/domain/geometry";

/** Returns the part of `stroke` that is drawn at `fraction`, from 0 to 1, of its replay. */
export function getPartialStroke(stroke: Stroke, fraction: number): Stroke {
  const position = fraction * (stroke.points.length - 1);
  const index = Math.floor(position);
  const [from, to] = stroke.points.slice(index);
  if (!from || !to) return stroke;
  const offset = position - index;
  const tip: Point = [from[0] + (to[0] - from[0]) * offset, from[1] + (to[1] - from[1]) * offset];
  return { ...stroke, points: [...stroke.points.slice(0, index + 1), tip] };
}
