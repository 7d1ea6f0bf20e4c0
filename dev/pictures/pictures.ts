import sharp from 'sharp';
import { boatView } from './boats/views';
import { dock } from './dock';
import { samplePaper, type Paper } from './documents';
import type { BoatLook, BoatView, ProductLook } from './looks';
import { SIDE, stillLife } from './products/stillLife';
import { HEIGHT, WIDTH } from './scenery/lights';
import { tag, type Drawing } from './svg';

/** In gallery order: the first is the boat's cover. */
export const BOAT_VIEWS: BoatView[] = ['profile', 'atSea', 'fromDeck'];

function toJpeg(drawing: Drawing, width = WIDTH, height = HEIGHT): Promise<Buffer> {
  const svg = tag('svg', { xmlns: 'http://www.w3.org/2000/svg', width, height }, drawing);
  return sharp(Buffer.from(svg)).jpeg({ quality: 92, chromaSubsampling: '4:4:4' }).toBuffer();
}

export const drawBoat = (look: BoatLook, view: BoatView) => toJpeg(boatView(look, view));
export const drawDock = (seed: number) => toJpeg(dock(seed));
export const drawDocument = (paper: Paper) => toJpeg(samplePaper(paper));
export const drawProduct = (look: ProductLook) => toJpeg(stillLife(look), SIDE, SIDE);
