import type { Canvas } from 'canvaskit-wasm';

import {
  createRange,
  createTaperedOutline,
  fillShape,
  lerpPoint,
  type PaintContext,
  samplePolyline,
  strokeLine,
  withClip,
  type HexColor,
} from '../toolkit';
import {
  defineAnchoredSprite,
  paintBodyPart,
  paintBothSides,
  paintEye,
  paintGlaze,
  parseCurve,
  parseOutline,
  parseSymmetricOutline,
} from './anatomy';
import {
  DUCK_BODY_FRAME,
  DUCK_BODY_OUTLINE,
  DUCK_HEAD_FRAME,
  paintBill,
  PRIMARY_FEATHERS,
  TAIL_FEATHERS,
} from './duck';
import { paintFeatherRow, type Plumage, POINTED_FEATHER } from './feathers';

const INK = '#1E1A28';
const IVORY = '#FFFBF0';
const SHADOW_COLOR = '#1E142866';
const DARK_PLUMAGE: Plumage = {
  colors: ['#4A4034', '#3A3C44'],
  edgeColor: '#F2EAD8',
  shadowColor: SHADOW_COLOR,
};
const BACK_PLUMAGE: Plumage = {
  colors: ['#5E4A38', '#6E6238', '#4C7250'],
  edgeColor: '#2E2A22',
  shadowColor: SHADOW_COLOR,
};
const BLUE_PLUMAGE: Plumage = {
  colors: ['#3C3470', '#2458B0', '#22A0B0'],
  edgeColor: IVORY,
  shadowColor: SHADOW_COLOR,
};
const RUFF_PLUMAGE: Plumage = {
  colors: ['#FBB552', '#EC7D26', '#C9501A'],
  edgeColor: '#FFD894',
  shadowColor: '#7A2A1033',
};

function paintStripe(
  canvas: Canvas,
  notation: string,
  widths: readonly number[],
  color: HexColor,
): void {
  fillShape(canvas, createTaperedOutline(parseCurve(notation), widths), color);
}

function paintFlank(canvas: Canvas): void {
  for (const x of createRange(26, -20, 8)) {
    strokeLine(canvas, parseCurve(`${x + 1},9 ${x},14 ${x + 1},18`), 0.2, '#8A5A2A', {
      opacity: 0.4,
    });
  }
  paintStripe(canvas, '11,5 12.5,11 11,18', [3, 6.5, 7], INK);
  paintStripe(canvas, '11.8,6 14,11 13,18', [0.4, 1.4, 1.5], IVORY);
  paintStripe(canvas, '10,6 11,11 9.6,18', [0.4, 1.4, 1.5], IVORY);
}

function paintSail(context: PaintContext): void {
  const { canvas } = context;
  const rim = parseCurve('-2,13 -7,18.5 -14,20.4 -20,17.5 -21,11');
  const shaft = parseCurve('-21,11 -14,7.6 -7,7.6 -1,9');
  const outline = [...rim, ...shaft];
  paintBodyPart(context, outline, {
    fill: { from: [-9, 7], to: [-15, 20], colors: ['#D85A18', '#F68C2A', '#FFB44E'] },
    edgeColor: '#B8480F',
    edgeWidth: 1,
    shadow: { color: '#2A120899', blur: 1.4 },
  });
  for (const fraction of createRange(16)) {
    const root = samplePolyline(shaft, 1 - fraction * 0.7).point;
    const tip = samplePolyline(rim, fraction).point;
    strokeLine(canvas, [root, lerpPoint(root, tip, 0.95)], 0.2, '#B04A12', { opacity: 0.35 });
  }
  fillShape(canvas, createTaperedOutline(rim, [0, 0.6, 1, 0.9, 0.2]), '#FFF0CE');
  fillShape(canvas, createTaperedOutline(shaft, [0.2, 1.3, 1.3, 0]), '#27367E');
}

function paintMandarinBody(context: PaintContext): void {
  const { canvas } = context;
  paintBothSides(canvas, () =>
    paintFeatherRow(context, TAIL_FEATHERS, { ...DARK_PLUMAGE, edgeColor: '#B8A888' }),
  );
  paintBodyPart(context, DUCK_BODY_OUTLINE, {
    fill: {
      from: [-30, 0],
      to: [28, 0],
      colors: ['#4A4034', '#F6E8CC', '#E2B468', '#DDA85A', '#6E2A62', '#8A3468'],
      stops: [0.06, 0.16, 0.3, 0.66, 0.72, 1],
    },
    edgeColor: '#4E2A2A',
    edgeWidth: 2.6,
  });
  withClip(canvas, DUCK_BODY_OUTLINE, () => paintBothSides(canvas, () => paintFlank(canvas)));
  paintGlaze(canvas, [-6, 0], [22, 7], '#4A4034');
  paintBothSides(canvas, () => {
    paintFeatherRow(
      context,
      { ...PRIMARY_FEATHERS, roots: '-9,8 -10,4.5', count: 3 },
      DARK_PLUMAGE,
    );
    paintFeatherRow(
      context,
      {
        roots: '8,9 5,6',
        count: 3,
        degrees: [174, 180],
        lengths: [15, 20],
        width: 3.4,
        bend: 0.2,
        profile: POINTED_FEATHER,
      },
      BLUE_PLUMAGE,
    );
  });
  for (const x of [-6, 0, 6, 11]) {
    paintBothSides(canvas, () =>
      paintFeatherRow(
        context,
        {
          roots: `${x + 1},3.6 ${x},1.2`,
          count: 2,
          degrees: [178, 181],
          lengths: [9, 11],
          width: 3.6,
        },
        BACK_PLUMAGE,
      ),
    );
  }
  paintGlaze(canvas, [13, 0], [4, 6], '#5A2A54');
  paintBothSides(canvas, () => paintSail(context));
}

function paintMandarinHead(context: PaintContext): void {
  const { canvas } = context;
  paintBothSides(canvas, () =>
    paintFeatherRow(
      context,
      {
        roots: '6,3 11,4.5 15,3.8',
        count: 9,
        degrees: [150, 128],
        lengths: [9, 6.5],
        width: 2,
        bend: 0.4,
        profile: POINTED_FEATHER,
      },
      RUFF_PLUMAGE,
    ),
  );
  paintBodyPart(context, parseSymmetricOutline('19,0 17.6,3.4 13.5,6.2 8,6.2 2,4 -4,1.4 -6,0'), {
    fill: { from: [19, 0], to: [9, 0], colors: ['#F8BC62', IVORY, IVORY] },
    edgeColor: '#C89A6A',
    edgeWidth: 1,
    shadow: { color: '#3A140C99', blur: 1 },
  });
  const crest = parseOutline('18.6,0 16,1.9 11,3 5,3.1 -2,2 -7.4,0 -2,-2 5,-3.1 11,-3 16,-1.9');
  paintBodyPart(context, crest, {
    fill: {
      from: [19, 0],
      to: [-7, 0],
      colors: ['#14806A', '#1C9A8A', '#4A3C9A', '#B8501E', '#A8421E', '#1E5A66', '#20306A'],
    },
    edgeColor: INK,
    edgeWidth: 0.9,
  });
  for (const y of createRange(5, -1.8, 1.8)) {
    strokeLine(canvas, parseCurve(`13,${y * 0.7} 5,${y} -4,${y * 0.3}`), 0.16, '#FFE2B0', {
      opacity: 0.35,
    });
  }
  paintBill(context, { position: [18.4, 0], scale: [0.66, 0.7] }, [
    '#E0283C',
    '#FF6A66',
    '#A01830',
  ]);
  paintGlaze(canvas, [25.8, 0], [1, 1.1], IVORY);
  paintBothSides(canvas, () =>
    paintEye(canvas, {
      center: [13.8, 4.5],
      radius: [1.25, 0.95],
      rotation: -0.4,
      irisColor: IVORY,
    }),
  );
}

export const MANDARIN_DUCK = defineAnchoredSprite({
  name: 'mandarinDuck',
  ...DUCK_BODY_FRAME,
  paint: paintMandarinBody,
});
export const MANDARIN_DUCK_HEAD = defineAnchoredSprite({
  name: 'mandarinDuckHead',
  ...DUCK_HEAD_FRAME,
  paint: paintMandarinHead,
});
