import { PNG } from 'pngjs';

export type Color = [red: number, green: number, blue: number];

export interface Shape {
  /** Alternating x and y coordinates, in percent of the image. */
  points: number[];
  color: Color;
}

const SUBROWS_PER_PIXEL = 4;

/** Moves `color` toward white for a positive `amount`, and toward black for a negative one. */
export function shadeColor(color: Color, amount: number): Color {
  const target = amount > 0 ? 255 : 0;
  return color.map((channel) => channel + (target - channel) * Math.abs(amount)) as Color;
}

export function createEllipse(centerX: number, centerY: number, radiusX: number, radiusY = radiusX): number[] {
  const angles = Array.from({ length: 48 }, (_, index) => (index * Math.PI) / 24);
  return angles.flatMap((angle) => [centerX + radiusX * Math.cos(angle), centerY + radiusY * Math.sin(angle)]);
}

/** The sorted x coordinates at which the outline of `points` crosses the horizontal line at `y`. */
function findCrossings(points: number[], y: number): number[] {
  const closedPoints = [...points, ...points.slice(0, 2)];
  const crossings: number[] = [];
  for (let index = 0; index < points.length; index += 2) {
    const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = closedPoints.slice(index, index + 4);
    if (y1 <= y !== y2 <= y) crossings.push(x1 + ((y - y1) / (y2 - y1)) * (x2 - x1));
  }
  return crossings.sort((a, b) => a - b);
}

/** The fraction of each pixel in row `y` that the polygon covers. */
function computeCoverage(points: number[], y: number, width: number): Float32Array {
  const coverage = new Float32Array(width);
  for (let subrow = 0; subrow < SUBROWS_PER_PIXEL; subrow += 1) {
    const crossings = findCrossings(points, y + (subrow + 0.5) / SUBROWS_PER_PIXEL);
    while (crossings.length > 0) {
      const [left = 0, right = 0] = crossings.splice(0, 2);
      for (let x = left < 0 ? 0 : left | 0; x < right && x < width; x += 1) {
        const overlap = (right < x + 1 ? right : x + 1) - (left > x ? left : x);
        coverage[x] = (coverage[x] ?? 0) + overlap / SUBROWS_PER_PIXEL;
      }
    }
  }
  return coverage;
}

/** Encodes `shapes` over a vertical gradient of `background` as a square PNG. */
export function drawImage(width: number, background: Color, shapes: Shape[]): Buffer {
  const image = new PNG({ width, height: width });
  const scaledShapes = shapes.map(({ points, color }) => ({
    points: points.map((value) => (value * width) / 100),
    color,
  }));

  for (let y = 0; y < width; y += 1) {
    const row = image.data.subarray(y * width * 4, (y + 1) * width * 4);
    row.fill(Buffer.from([...shadeColor(background, 0.15 - (0.3 * y) / width), 255]));
    for (const { points, color } of scaledShapes) {
      computeCoverage(points, y, width).forEach((alpha, x) => {
        if (alpha === 0) return;
        color.forEach((channel, index) => {
          row[x * 4 + index] = channel * alpha + (row[x * 4 + index] ?? 0) * (1 - alpha) + 0.5;
        });
      });
    }
  }
  return PNG.sync.write(image, { filterType: 2 });
}
