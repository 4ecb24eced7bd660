import type { Canvas } from 'canvaskit-wasm';

import {
  createRandom,
  createTaperedOutline,
  drawImage,
  fillShape,
  type PaintContext,
  strokeLine,
  withClip,
  withLayer,
} from '../../toolkit';
import { createEllipse, paintBothSides, paintEye, parseCurve } from '../anatomy';
import { BODY_HALF_WIDTH, BODY_LENGTH, BODY_OUTLINE } from './body';
import { paintFin } from './fins';
import { computeSkin } from './skin';
import type { KoiVariety } from './varieties';

const CREASE_COLOR = '#5A2E24';
const BARBEL = { line: parseCurve('10,6 8,10.5 10,15 15,18'), widths: [1.5, 1.1, 0.7, 0.1] };
const GILL = {
  line: parseCurve('36,8 41,12 43,16 42.5,19.5'),
  widths: [0, 0.7, 0.8, 0.4],
  opacity: 0.26,
};
const LIP = {
  line: parseCurve('10.6,-6.5 8.7,-3.2 8.2,0 8.7,3.2 10.6,6.5'),
  width: 0.5,
  opacity: 0.2,
};
const NOSTRIL = { outline: createEllipse([14.5, 5], [1, 0.6], 0.5), opacity: 0.3 };
const EYE = {
  center: [21.5, 11.9],
  radius: [2.4, 1.45],
  rotation: 0.4,
  irisColor: '#D9C9A6',
} as const;
const SPINE = {
  line: parseCurve('66,0 100,0.3 136,0'),
  widths: [0, 1.3, 1, 0],
  opacity: 0.24,
  blur: 0.4,
};
const BODY_SHADOW = { color: '#2A4A50', opacity: 0.4, blur: 2.2, endX: 150 };
const DORSAL_OPACITY = 0.42;

function paintFace(canvas: Canvas): void {
  strokeLine(canvas, LIP.line, LIP.width, CREASE_COLOR, LIP);
  paintBothSides(canvas, () => {
    fillShape(canvas, createTaperedOutline(GILL.line, GILL.widths), CREASE_COLOR, GILL);
    fillShape(canvas, NOSTRIL.outline, CREASE_COLOR, NOSTRIL);
    paintEye(canvas, EYE);
  });
}

/** Paints a straight koi in koi units. The pattern depends only on the variety. */
export function paintKoi(canvas: Canvas, variety: KoiVariety): void {
  const context: PaintContext = { canvas, random: createRandom(variety.name) };
  const { fins, finColors } = variety;
  const skin = computeSkin(context.random, variety);

  paintBothSides(canvas, () => {
    fins.paired.forEach((fin) => paintFin(context, fin, finColors));
    fillShape(canvas, createTaperedOutline(BARBEL.line, BARBEL.widths), finColors.root);
  });
  const trunk = BODY_OUTLINE.filter(([x]) => x < BODY_SHADOW.endX);
  fillShape(canvas, trunk, BODY_SHADOW.color, { ...BODY_SHADOW, blendMode: 'SrcATop' });
  fins.tail.forEach((fin) => paintFin(context, fin, finColors));
  withClip(canvas, BODY_OUTLINE, () =>
    drawImage(canvas, skin, [0, -BODY_HALF_WIDTH, BODY_LENGTH, 2 * BODY_HALF_WIDTH]),
  );
  skin.delete();

  fillShape(canvas, createTaperedOutline(SPINE.line, SPINE.widths), CREASE_COLOR, SPINE);
  withLayer(canvas, { opacity: DORSAL_OPACITY }, () =>
    paintFin(context, fins.dorsal, { ...finColors, streak: undefined }),
  );
  paintFace(canvas);
}
