import { FULL_CROP_AREA, moveCropArea, moveCropCorner, toPixelRectangle } from "@/lib/domain/crop";

it("stops a corner before it crosses the opposite one", () => {
  const area = moveCropCorner(FULL_CROP_AREA, { horizontal: "left", vertical: "top" }, [5, 5]);

  expect(area).toEqual({ left: 0.92, top: 0.92, right: 1, bottom: 1 });
});

it("keeps the area's size when it is dragged against an edge", () => {
  expect(moveCropArea({ left: 0, top: 0, right: 0.5, bottom: 0.5 }, [9, -9])).toEqual({
    left: 0.5,
    top: 0,
    right: 1,
    bottom: 0.5,
  });
});

it("rounds to a rectangle that stays inside the image", () => {
  const { originX, width } = toPixelRectangle(
    { ...FULL_CROP_AREA, left: 0.5 },
    { width: 101, height: 100 },
  );

  expect(originX + width).toBe(101);
});
