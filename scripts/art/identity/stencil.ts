import type { Canvas } from 'canvaskit-wasm';

import { paintBothSides } from '../creatures/anatomy';
import { BODY_OUTLINE } from '../creatures/koi/body';
import { createFinGeometry } from '../creatures/koi/fins';
import { type Fin, STANDARD_FINS } from '../creatures/koi/finShapes';
import type { KoiPainter } from '../creatures/koi/paintKoi';
import { createEllipse, createRandom, fillShape, parseOutline } from '../toolkit';

const WHITE = '#FFFFFF';
const PAIRED_FIN_OPACITY = 0.72;
const EYE = createEllipse([21, 8.6], [2.5, 2.1]);
const PATCHES = [
  '30,0 34,-7 43,-8 48,0 43,8 34,7',
  '62,-3 68,-12 81,-11 87,-3 96,2 93,11 81,11 75,4',
  '110,-1 116,-7 127,-5 134,1 126,5 117,5',
].map(parseOutline);

function fillFin(canvas: Canvas, fin: Fin, opacity: number): void {
  const { outline } = createFinGeometry(createRandom('stencil'), { ...fin, flutter: 0 });
  fillShape(canvas, outline, WHITE, { opacity });
}

/** A flat white koi with its patches cut out, for alpha-only icons. */
export const STENCIL_PAINTER: KoiPainter = {
  fins: STANDARD_FINS,
  paintPairedFin: (canvas, fin) => fillFin(canvas, fin, PAIRED_FIN_OPACITY),
  paintTrunk: (canvas) => {
    STANDARD_FINS.tail.forEach((fin) => fillFin(canvas, fin, 1));
    fillShape(canvas, BODY_OUTLINE, WHITE);
    PATCHES.forEach((patch) => fillShape(canvas, patch, WHITE, { blendMode: 'DstOut' }));
    paintBothSides(canvas, () => fillShape(canvas, EYE, WHITE, { blendMode: 'DstOut' }));
  },
};
