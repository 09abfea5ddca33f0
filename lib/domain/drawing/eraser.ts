import type { Stroke } from "@/lib/domain/drawing/drawing";
import { clamp, getDistance, type Point } from "@/lib/domain/geometry";

type Segment = [start: Point, end: Point];

/** Removes whole strokes instead of painting over them, so a photo underneath is untouched. */
export function eraseStrokes(strokes: Stroke[], eraser: Stroke): Stroke[] {
  const eraserSegments = listSegments(eraser);
  return strokes.filter((stroke) => {
    const hitDistance = (stroke.width + eraser.width) / 2;
    return !listSegments(stroke).some((segment) =>
      eraserSegments.some((eraserSegment) =>
        areSegmentsWithin(segment, eraserSegment, hitDistance),
      ),
    );
  });
}

/** The first segment has no length, so that a dot has one too. */
function listSegments({ points }: Stroke): Segment[] {
  return points.map((point, index) => [points[index - 1] ?? point, point]);
}

function areSegmentsWithin(first: Segment, second: Segment, distance: number): boolean {
  // Every point of a stroke ends one segment, so testing the ends covers all points.
  return (
    getDistanceToSegment(first[1], second) <= distance ||
    getDistanceToSegment(second[1], first) <= distance ||
    (crossesLine(first, second) && crossesLine(second, first))
  );
}

function getDistanceToSegment(point: Point, [[x1, y1], [x2, y2]]: Segment): number {
  const [dx, dy] = [x2 - x1, y2 - y1];
  const projection = ((point[0] - x1) * dx + (point[1] - y1) * dy) / (dx * dx + dy * dy || 1);
  const fraction = clamp(projection, 0, 1);
  return getDistance(point, [x1 + fraction * dx, y1 + fraction * dy]);
}

function crossesLine([start, end]: Segment, [[x1, y1], [x2, y2]]: Segment): boolean {
  const getSide = ([x, y]: Point) => (x2 - x1) * (y - y1) - (y2 - y1) * (x - x1);
  return getSide(start) * getSide(end) < 0;
}
