// Draws the app's icons and splash picture from the stage frame's shapes: `npm run icons`.
import { writeFile } from 'node:fs/promises';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { MASK_FACE, MASKS, SWAG } from '../src/components/stageFrame/shapes';
import { colors } from '../src/theme/tokens';

// Every picture is drawn in a box 100 by 100.
const placeMasks = (width: number, middle: number, drawing: string): string =>
  `<g transform="translate(50 ${middle}) scale(${width / 96}) translate(-48 -30)">${drawing}</g>`;

const masks = MASKS.map(
  ({ transform, features, fill, edge }) =>
    `<g transform="${transform}"><path d="${MASK_FACE}" fill="${fill}" stroke="${edge}" stroke-width="1.5"/>` +
    `<path d="${features}" fill="${colors.wine}"/></g>`,
).join('');

/** Android tints a themed icon by its outline alone, so the features are holes and the faces stand apart. */
const maskOutlines = MASKS.map(
  ({ transform, features }, index) =>
    `<path transform="translate(${index === 0 ? 4 : -4}) ${transform}" d="${MASK_FACE}${features}" fill-rule="evenodd"/>`,
).join('');

const ground = (corner = 0): string => `<rect width="100" height="100" rx="${corner}" fill="${colors.wine}"/>`;

const swag = (height: number): string =>
  `<g transform="scale(1 ${height / 100})">${SWAG.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join('')}</g>`;

const icon = ground() + swag(28) + placeMasks(72, 59, masks);

// A launcher shows only the middle two thirds of an adaptive icon, cut to a shape of its own.
const PICTURES = [
  { path: 'assets/icon.png', size: 1024, drawing: icon },
  { path: 'assets/adaptive-background.png', size: 432, drawing: ground() + swag(35) },
  { path: 'assets/adaptive-foreground.png', size: 432, drawing: placeMasks(48, 55, masks) },
  { path: 'assets/adaptive-monochrome.png', size: 432, drawing: placeMasks(48, 50, maskOutlines) },
  { path: 'assets/splash.png', size: 768, drawing: placeMasks(84, 50, masks) },
  { path: 'assets/favicon.png', size: 48, drawing: ground(20) + placeMasks(96, 50, masks) },
  { path: 'public/icon-192.png', size: 192, drawing: icon },
  { path: 'public/icon-512.png', size: 512, drawing: icon },
];

for (const { path, size, drawing } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
  const canvas = createCanvas(size, size);
  canvas.getContext('2d').drawImage(await loadImage(Buffer.from(svg)), 0, 0);
  await writeFile(new URL(`../${path}`, import.meta.url), await canvas.encode('png'));
}
