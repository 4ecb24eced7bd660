import type { Canvas } from 'canvaskit-wasm';

import {
  createEllipse,
  createRandom,
  createTaperedOutline,
  drawImage,
  fillShape,
  type PaintContext,
  parseCurve,
  strokeLine,
  withClip,
  withLayer,
} from '../../toolkit';
import { paintBothSides, paintEye } from '../anatomy';
import { BODY_HALF_WIDTH, BODY_LENGTH, BODY_OUTLINE } from './body';
import { paintFin } from './fins';
import type { Fin, FinSet } from './finShapes';
import { computeSkin } from './skin';
import type { KoiVariety } from './varieties';

/** Paints the parts of a straight koi in koi units. */
export interface KoiPainter {
  fins: FinSet;
  paintPairedFin(canvas: Canvas, fin: Fin): void;
  /** Everything that bends with the spine. */
  paintTrunk(canvas: Canvas): void;
}

const CREASE_COLOR = '#5A2E24';
const BARBEL = { line: parseCurve('10,5.5 9,9.5 11.5,13 16,15.5'), widths: [1.4, 1, 0.6, 0.1] };
const GILL = {
  line: parseCurve('36,8 41,12 43,16 42.5,19.5'),
  widths: [0, 0.7, 0.8, 0.4],
  opacity: 0.22,
};
const LIP = {
  line: parseCurve('10.6,-6.5 8.7,-3.2 8.2,0 8.7,3.2 10.6,6.5'),
  width: 0.5,
  opacity: 0.16,
};
const NOSTRIL = { outline: createEllipse([14.5, 5], [1, 0.6], 0.5), opacity: 0.25 };
const EYE = {
  center: [21.5, 11.9],
  radius: [2.3, 1.4],
  rotation: 0.4,
  irisColor: '#C9B48E',
} as const;
const SPINE = {
  line: parseCurve('66,0 100,0.3 136,0'),
  widths: [0, 1.2, 1, 0],
  opacity: 0.2,
  blur: 0.4,
};
const BODY_SHADOW = { color: '#2A4A50', opacity: 0.45, blur: 2.4 };
const DORSAL_OPACITY = 0.36;

function paintFace(canvas: Canvas): void {
  strokeLine(canvas, LIP.line, LIP.width, CREASE_COLOR, LIP);
  paintBothSides(canvas, () => {
    fillShape(canvas, createTaperedOutline(GILL.line, GILL.widths), CREASE_COLOR, GILL);
    fillShape(canvas, NOSTRIL.outline, CREASE_COLOR, NOSTRIL);
    paintEye(canvas, EYE);
  });
}

function paintTrunk(context: PaintContext, variety: KoiVariety): void {
  const { canvas } = context;
  const { fins, finColors } = variety;
  const skin = computeSkin(context.random, variety);
  paintBothSides(canvas, () =>
    fillShape(canvas, createTaperedOutline(BARBEL.line, BARBEL.widths), finColors.root),
  );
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

/** The pattern depends only on the variety, so it is identical in every image. */
export function createKoiPainter(variety: KoiVariety): KoiPainter {
  const finRandom = createRandom(`${variety.name}Fins`);
  return {
    fins: variety.fins,
    paintPairedFin: (canvas, fin) => {
      const outline = paintFin({ canvas, random: finRandom }, fin, variety.finColors);
      withClip(canvas, outline, () =>
        fillShape(canvas, BODY_OUTLINE, BODY_SHADOW.color, BODY_SHADOW),
      );
    },
    paintTrunk: (canvas) => paintTrunk({ canvas, random: createRandom(variety.name) }, variety),
  };
}

export function paintStraightKoi(canvas: Canvas, painter: KoiPainter): void {
  paintBothSides(canvas, () =>
    painter.fins.paired.forEach((fin) => painter.paintPairedFin(canvas, fin)),
  );
  painter.paintTrunk(canvas);
}
