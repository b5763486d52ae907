import { gridOf } from "./grid";

it.each([
  { width: 300, fontScale: 1, columns: 2 },
  { width: 370, fontScale: 0.8, columns: 2 },
  { width: 370, fontScale: 1.3, columns: 2 },
  { width: 370, fontScale: 1.6, columns: 1 },
  { width: 748, fontScale: 1, columns: 4 },
  { width: 748, fontScale: 2, columns: 2 },
])(
  "fills $width points with $columns across, at a text size of $fontScale",
  ({ width, fontScale, columns }) => {
    const { pointOf, cardWidth } = gridOf(width, fontScale);
    expect(pointOf(columns - 1)).toEqual({ x: width - cardWidth, y: 0 });
  },
);
