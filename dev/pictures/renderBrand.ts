// Renders the PNGs in assets/ from assets/mark.svg: `npx tsx dev/pictures/renderBrand.ts`.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const NAVY = '#102a43';

const asset = (name: string) => fileURLToPath(new URL(`../../assets/${name}`, import.meta.url));
const brass = await readFile(asset('mark.svg'), 'utf8');
// Android tints these itself and reads only their alpha.
const white = brass.replaceAll(/#[0-9a-f]{6}/g, '#ffffff');

interface Rendering {
  name: string;
  size: number;
  mark: string;
  /** The share of the side that the mark takes. */
  share: number;
  tile?: 'square' | 'rounded';
}

const RENDERINGS: Rendering[] = [
  { name: 'icon', size: 1024, mark: brass, share: 0.8, tile: 'square' },
  // Android's safe zone is a circle 66/108 of the side.
  { name: 'adaptive-icon', size: 1024, mark: brass, share: 0.54 },
  { name: 'monochrome-icon', size: 1024, mark: white, share: 0.54 },
  { name: 'splash-icon', size: 1024, mark: brass, share: 0.94 },
  { name: 'notification-icon', size: 96, mark: white, share: 1 },
  { name: 'favicon', size: 48, mark: brass, share: 0.88, tile: 'rounded' },
  { name: 'mark', size: 288, mark: brass, share: 0.8, tile: 'rounded' },
];

for (const { name, size, mark, share, tile } of RENDERINGS) {
  const corner = tile === 'rounded' ? size * 0.22 : 0;
  const ground = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <rect width="100%" height="100%" rx="${corner}" fill="${tile ? NAVY : 'none'}"/></svg>`;
  const input = await sharp(Buffer.from(mark))
    .resize(2 * Math.round((size * share) / 2))
    .toBuffer();
  const picture = sharp(await sharp(Buffer.from(ground)).composite([{ input }]).toBuffer());
  // The App Store refuses an icon with an alpha channel.
  await (tile === 'square' ? picture.removeAlpha() : picture).toFile(asset(`${name}.png`));
}
