import { clamp, type Point, type Size } from "@/lib/domain/geometry";

const MIN_SIDE = 0.08;

/** Edges as fractions of the image's width and height. */
export interface CropArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface CropCorner {
  horizontal: "left" | "right";
  vertical: "top" | "bottom";
}

export const FULL_CROP_AREA: CropArea = { left: 0, top: 0, right: 1, bottom: 1 };

export function moveCropCorner(area: CropArea, corner: CropCorner, [dx, dy]: Point): CropArea {
  const movedEdges = {
    left: clamp(area.left + dx, 0, area.right - MIN_SIDE),
    right: clamp(area.right + dx, area.left + MIN_SIDE, 1),
    top: clamp(area.top + dy, 0, area.bottom - MIN_SIDE),
    bottom: clamp(area.bottom + dy, area.top + MIN_SIDE, 1),
  };
  return {
    ...area,
    [corner.horizontal]: movedEdges[corner.horizontal],
    [corner.vertical]: movedEdges[corner.vertical],
  };
}

export function moveCropArea(area: CropArea, [dx, dy]: Point): CropArea {
  const x = clamp(dx, -area.left, 1 - area.right);
  const y = clamp(dy, -area.top, 1 - area.bottom);
  return { left: area.left + x, right: area.right + x, top: area.top + y, bottom: area.bottom + y };
}

/** Returns whole pixels inside `size`. The native croppers reject a rectangle that overflows. */
export function toPixelRectangle(
  area: CropArea,
  size: Size,
): Size & { originX: number; originY: number } {
  const originX = Math.round(area.left * size.width);
  const originY = Math.round(area.top * size.height);
  return {
    originX,
    originY,
    width: Math.round(area.right * size.width) - originX,
    height: Math.round(area.bottom * size.height) - originY,
  };
}
