import { BLUSH, IVORY, leaf, lei, petal, rose, STEM, wreath } from '../flowers';
import type { ProductLook } from '../looks';
import {
  box,
  dot,
  line,
  mix,
  oval,
  placed,
  ring,
  seeded,
  shape,
  times,
  type Between,
  type Drawing,
} from '../svg';
import { bell, chart, keepsakeBox, pendant } from './keepsakes';
import { pillowUrn, rounded, saltUrn, sandUrn, shadow, shellUrn, sprig } from './urns';

export const SIDE = 900;

function petalBasket(between: Between): Drawing {
  const weave = times(7, (row) =>
    times(11, (column) =>
      line(`M${-270 + column * 52 + (row % 2) * 26} ${-176 + row * 27}q17 7 34 0`, '#94693a', 9, 0.45),
    ),
  );
  const heap = times(130, (index) => {
    const x = between(-1, 1);
    const y = -186 - (1 - x * x) * 120 * (1 - index / 130);
    return placed(
      { x: x * 220, y, scale: 1.35, turn: between(0, 360) },
      petal(index % 3 ? mix(BLUSH, '#dd8f96', between(0, 1)) : IVORY),
    );
  });
  return [
    shadow(270),
    line('M-226-190C-230-570 230-570 226-190', '#b58a52', 18),
    oval(0, -196, 226, 44, '#d99a9c'),
    heap,
    rounded('basket', 'M-244-190Q0-150 244-190 230-50 160-6 0 14-160-6-230-50-244-190z', '#d2ab72', weave),
    line('M-244-190Q0-150 244-190', '#b58a52', 20),
    sprig(230, BLUSH),
  ];
}

function bouquet(between: Between): Drawing {
  const blooms = times(12, (index) => {
    const reach = 56 * Math.sqrt(11.3 - index);
    return { x: Math.cos(index * 2.4) * reach, y: -120 + Math.sin(index * 2.4) * reach * 0.8 };
  });
  return placed(
    { turn: 24, x: -20 },
    blooms.map(({ x, y }) =>
      line(`M${x} ${y}Q0 150 ${-x * 0.26} ${between(320, 350)}`, mix(STEM, '#2f5040', between(0, 1)), 7),
    ),
    times(15, (index) =>
      placed(
        { y: -110, scaleY: 0.86, turn: index * 24 },
        placed({ x: 140, scale: 1.6, turn: between(-24, 24) }, leaf(index % 2 ? STEM : '#7b9b7c')),
      ),
    ),
    oval(0, -116, 160, 130, '#35584a'),
    blooms.map((at) => placed({ ...at, scale: 1.16, turn: between(0, 72) }, rose(IVORY))),
    line(
      'M-20 190h40M-20 199h40M-20 208h40M0 198c-110-70-110 40 0 0 110-70 110 40 0 0l-56 80M0 198l66 70',
      '#e2c98f',
      7,
    ),
  );
}

type Subject = (between: Between) => Drawing;

const onTable =
  (wall: string, subject: Subject): Subject =>
  (between) => [
    box(0, 0, SIDE, SIDE, wall),
    shape('M130 640V400a320 320 0 0 1 640 0v240z', '#ffffff', 0.3),
    box(0, 630, SIDE, 270, '#efe6d6'),
    box(0, 630, SIDE, 5, '#e0d3bc'),
    placed({ x: 450, y: 710 }, subject(between)),
  ];

const onLinen =
  (cloth: string, subject: Subject): Subject =>
  (between) => [
    box(0, 0, SIDE, SIDE, cloth),
    times(60, (thread) =>
      line(`M${thread * 15} 0v900M0 ${thread * 15}h900`, '#ffffff', 1.5, between(0.03, 0.12)),
    ),
    dot(450, 450, 396, '#ffffff', 0.2),
    placed({ x: 450, y: 450 }, subject(between)),
  ];

const garland =
  (subject: Subject): Subject =>
  (between) =>
    placed({ scale: 1.55 }, line(ring(5, 9, 156), '#102a43', 84, 0.1), subject(between));

const STILL_LIFES: Record<ProductLook, Subject> = {
  saltUrn: onTable('#b9cfd4', saltUrn),
  sandUrn: onTable('#9fbfc4', sandUrn),
  shellUrn: onTable('#93b2c8', shellUrn),
  pillowUrn: onTable('#dfd0c2', pillowUrn),
  rosePetals: onTable('#bfd0c2', petalBasket),
  wreath: onLinen('#9dbcc8', garland(wreath)),
  lei: onLinen('#7fb5b5', garland(lei)),
  roses: onLinen('#a9b8d0', bouquet),
  bell: onTable('#8faabf', bell),
  chart: onTable('#c3d0c6', chart),
  pendant: onLinen('#ddd0bc', pendant),
  keepsakeBox: onTable('#b7c6d8', keepsakeBox),
};

export const stillLife = (look: ProductLook) => STILL_LIFES[look](seeded(8));
