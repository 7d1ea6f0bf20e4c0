// Renders the banner of Find's start view into assets/: `npx tsx dev/pictures/renderWelcome.ts`.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { boat } from './boats/views';
import { BLUSH, IVORY, petal, wreath } from './flowers';
import type { Light } from './looks';
import { coast } from './scenery/coasts';
import { createScene, type Scene, WIDTH } from './scenery/lights';
import { sea } from './scenery/sea';
import { sky } from './scenery/sky';
import { type Drawing, line, placed, ring, tag, times } from './svg';

const VIEW_BOX = { top: 70, height: 520 };
const HORIZON_Y = 330;
const SUN_X = 900;
const SEED = 12;
const LIGHT_BY_FILE_NAME = { 'welcome-light.jpg': 'dawn', 'welcome-dark.jpg': 'dusk' } as const;

function drawFloatingWreath({ between, glint, lit, sea: [, , shadowColor] }: Scene): Drawing {
  const ripples = [260, 340, 440].map((radius, index) =>
    line(ring(0, 10, radius), glint, 6, 0.45 - index * 0.14),
  );
  const petals = times(26, (index) =>
    placed(
      { x: between(-820, -260), y: between(-380, 200), turn: between(0, 360) },
      petal(lit(index % 2 ? IVORY : BLUSH)),
    ),
  );
  return [ripples, petals, line(ring(0, 30, 156), shadowColor, 96, 0.35), wreath(between)];
}

function drawBanner(light: Light): string {
  const scene = createScene(light, SEED, HORIZON_Y, SUN_X);
  return tag(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', viewBox: `0 ${VIEW_BOX.top} ${WIDTH} ${VIEW_BOX.height}` },
    sky(scene),
    sea(scene),
    coast('lighthouse', scene, 0.9),
    placed({ x: 560, y: 392, scale: 0.46 }, boat({ hull: 'schooner', color: 'navy' }, scene)),
    placed({ x: 870, y: 486, scale: 0.5, scaleY: 0.21 }, drawFloatingWreath(scene)),
  );
}

for (const [fileName, light] of Object.entries(LIGHT_BY_FILE_NAME)) {
  await sharp(Buffer.from(drawBanner(light)))
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4', mozjpeg: true })
    .toFile(fileURLToPath(new URL(`../../assets/${fileName}`, import.meta.url)));
}
