import { createEllipse, drawImage, shadeColor, type Color } from './drawing';

export const COLORS = {
  olive: [112, 128, 72],
  rust: [186, 92, 58],
  navy: [52, 78, 132],
  sand: [204, 168, 112],
  plum: [128, 74, 118],
  teal: [48, 134, 134],
} satisfies Record<string, Color>;

/** Each part is an outline, as the text of its coordinates, and the shade of the product's color that fills it. */
const PRODUCT_PARTS = {
  'field-jacket': [
    ['40,18 60,18 76,25 88,70 78,73 70,46 70,84 30,84 30,46 22,73 12,70 24,25', 0],
    ['40,18 50,28 60,18 63,27 50,35 37,27', -0.3],
    ['49,32 51,32 51,84 49,84', -0.4],
    ['34,60 45,60 45,74 34,74', -0.2],
    ['55,60 66,60 66,74 55,74', -0.2],
  ],
  'pocket-tee': [
    ['39,20 44,26 56,26 61,20 74,25 86,42 75,49 69,42 69,82 31,82 31,42 25,49 14,42 26,25', 0],
    ['54,38 64,38 64,48 59,51 54,48', -0.25],
  ],
  'rain-boots': [
    ['44,18 68,18 66,58 84,68 86,78 44,78', -0.25],
    ['24,22 50,22 48,62 68,72 70,82 24,82', 0],
    ['23,80 71,80 71,86 40,86 38,84 36,86 23,86', -0.6],
    ['24,22 50,22 50,28 24,28', 0.35],
  ],
  'weekend-bag': [
    ['34,42 38,20 62,20 66,42 62,42 59,24 41,24 38,42', -0.5],
    ['20,40 80,40 86,80 14,80', 0],
    ['15,72 85,72 86,80 14,80', -0.35],
    ['40,52 60,52 60,66 40,66', 0.2],
  ],
  'wool-scarf': [
    ['54,30 70,30 76,74 60,76', -0.25],
    ['26,20 50,26 74,20 76,34 50,42 24,34', 0],
    ['30,32 48,36 44,86 26,84', 0.1],
    ['27,72 45,74 45,78 27,76', 0.6],
  ],
} satisfies Record<string, [outline: string, shade: number][]>;

export type ProductName = keyof typeof PRODUCT_PARTS;

export const PRODUCT_NAMES = Object.keys(PRODUCT_PARTS) as ProductName[];

export function drawProduct(productName: ProductName, color: Color, width: number): Buffer {
  const background = shadeColor(color, 0.68);
  const parts = PRODUCT_PARTS[productName].map(([outline, shade]) => ({
    points: outline.split(/[ ,]/).map(Number),
    color: shadeColor(color, shade),
  }));
  const shadow = { points: createEllipse(50, 89, 30, 3), color: shadeColor(background, -0.25) };
  return drawImage(width, background, [shadow, ...parts]);
}

/** Hills under a sun. `variant` shifts the sun and the ridges. */
export function drawLandscape(color: Color, variant: number, width: number): Buffer {
  const ridges = [0, 1, 2].map((depth) => {
    const crest = Array.from({ length: 51 }, (_, index) => [
      index * 2,
      50 + depth * 15 + 7 * Math.sin(index / (5 + depth * 2) + variant * 2 + depth * 3),
    ]);
    return { points: [...crest.flat(), 100, 100, 0, 100], color: shadeColor(color, 0.25 - depth * 0.3) };
  });
  const sun = { points: createEllipse(25 + variant * 17, 27, 9), color: shadeColor(COLORS.sand, 0.75) };
  return drawImage(width, shadeColor(color, 0.6), [sun, ...ridges]);
}

export function drawAvatar(color: Color): Buffer {
  const figureColor = shadeColor(color, 0.75);
  return drawImage(128, color, [
    { points: createEllipse(50, 40, 17), color: figureColor },
    { points: createEllipse(50, 96, 34), color: figureColor },
  ]);
}
