import * as z from "zod";

import { getDistance, type Point, type Size } from "@/lib/domain/geometry";

/** Strokes are stored in page units, so they land on the same spot on every screen. */
export const PAGE_WIDTH = 1000;
const WHITE_PAGE_HEIGHT = 1333;
const MIN_POINT_DISTANCE = 2;
const WIDE_TOOL_FACTOR = 6;

export const INK_WIDTHS = { Thin: 4, Medium: 8, Thick: 14 };

const strokeSchema = z.object({
  tool: z.enum(["pen", "highlighter", "line", "arrow", "eraser"]),
  color: z.string().regex(/^#[0-9A-F]{6}$/i),
  width: z.number().positive(),
  points: z.array(z.tuple([z.number(), z.number()])),
});

export const drawingSchema = z.object({
  version: z.literal(1),
  width: z.number().positive(),
  height: z.number().positive(),
  strokes: z.array(strokeSchema),
});

/** What is on the canvas. Without `photoId` the page is white. */
export const canvasContentSchema = z.object({
  photoId: z.string().optional(),
  strokes: z.array(strokeSchema),
});

export type CanvasContent = z.infer<typeof canvasContentSchema>;
export type Drawing = z.infer<typeof drawingSchema>;
/** An `eraser` stroke exists only while it is drawn; it is never stored. */
export type Stroke = z.infer<typeof strokeSchema>;
export type Brush = Omit<Stroke, "points">;

export function getPageSize(photo: Size | undefined): Size {
  const height = photo ? Math.round((PAGE_WIDTH * photo.height) / photo.width) : WHITE_PAGE_HEIGHT;
  return { width: PAGE_WIDTH, height };
}

export function startStroke(brush: Brush, point: Point): Stroke {
  const isWide = brush.tool === "highlighter" || brush.tool === "eraser";
  return { ...brush, width: brush.width * (isWide ? WIDE_TOOL_FACTOR : 1), points: [point] };
}

export function extendStroke(stroke: Stroke, point: Point): Stroke {
  const lastPoint = stroke.points.at(-1);
  if (lastPoint && getDistance(lastPoint, point) < MIN_POINT_DISTANCE) return stroke;
  const isStraight = stroke.tool === "line" || stroke.tool === "arrow";
  return {
    ...stroke,
    points: [...(isStraight ? stroke.points.slice(0, 1) : stroke.points), point],
  };
}
