import { PAGE_WIDTH } from "@/lib/domain/drawing/drawing";
import { clamp, type Point, type Size } from "@/lib/domain/geometry";

const MAX_ZOOM = 5;

/** The page is scaled by `zoom` about its top-left corner, which then moves to (`x`, `y`). */
export interface Viewport {
  zoom: number;
  x: number;
  y: number;
}

export const INITIAL_VIEWPORT: Viewport = { zoom: 1, x: 0, y: 0 };

/** Converts a touch inside `frame`, the page's unzoomed size on screen, to page units. */
export function toPagePoint([x, y]: Point, viewport: Viewport, frame: Size): Point {
  const scale = PAGE_WIDTH / (frame.width * viewport.zoom);
  const roundToTenth = (value: number) => Math.round(value * 10) / 10;
  return [roundToTenth((x - viewport.x) * scale), roundToTenth((y - viewport.y) * scale)];
}

/** Zooms by `factor` and keeps the spot under the focal point where it is. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  [focalX, focalY]: Point,
  frame: Size,
): Viewport {
  const zoom = clamp(viewport.zoom * factor, 1, MAX_ZOOM);
  const zoomChange = zoom / viewport.zoom - 1;
  return panViewport(
    { ...viewport, zoom },
    [(viewport.x - focalX) * zoomChange, (viewport.y - focalY) * zoomChange],
    frame,
  );
}

export function panViewport({ zoom, x, y }: Viewport, [dx, dy]: Point, frame: Size): Viewport {
  return {
    zoom,
    x: clamp(x + dx, frame.width * (1 - zoom), 0),
    y: clamp(y + dy, frame.height * (1 - zoom), 0),
  };
}
