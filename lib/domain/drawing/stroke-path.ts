import type { Stroke } from "@/lib/domain/drawing/drawing";
import type { Point } from "@/lib/domain/geometry";

const ARROWHEAD_ANGLE_RADIANS = 0.5;
const ARROWHEAD_BASE_LENGTH = 20;

/** Returns SVG path data. Each point is the control point of a curve, which smooths the ink. */
export function buildStrokePath({ tool, points, width }: Stroke): string {
  const [start] = points;
  const end = points.at(-1);
  if (!start || !end) return "";
  const curves = points.slice(1, -1).map(([x, y], index) => {
    const [nextX, nextY] = points[index + 2] ?? end;
    return `Q${formatPoint([x, y])} ${formatPoint([(x + nextX) / 2, (y + nextY) / 2])}`;
  });
  const arrowhead = tool === "arrow" ? buildArrowheadPath(start, end, width) : "";
  return `M${formatPoint(start)}${curves.join("")}L${formatPoint(end)}${arrowhead}`;
}

function buildArrowheadPath([startX, startY]: Point, [x, y]: Point, width: number): string {
  const direction = Math.atan2(y - startY, x - startX);
  const length = ARROWHEAD_BASE_LENGTH + width * 2;
  const formatTip = (angle: number) =>
    formatPoint([
      x - length * Math.cos(direction + angle),
      y - length * Math.sin(direction + angle),
    ]);
  return `M${formatTip(-ARROWHEAD_ANGLE_RADIANS)}L${formatPoint([x, y])}L${formatTip(ARROWHEAD_ANGLE_RADIANS)}`;
}

function formatPoint([x, y]: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}
