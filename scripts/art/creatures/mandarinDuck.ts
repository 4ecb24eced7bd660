import type { Canvas } from 'canvaskit-wasm';

import {
  createRange,
  createTaperedOutline,
  defineAnchoredSprite,
  fillShape,
  lerpPoint,
  type PaintContext,
  parseCurve,
  parseSymmetricOutline,
  samplePolyline,
  strokeLine,
  withClip,
  withTransform,
} from '../toolkit';
import { paintBodyPart, paintBothSides, paintEye, paintGlaze, paintStripe } from './anatomy';
import {
  DUCK_BODY_FRAME,
  DUCK_BODY_OUTLINE,
  DUCK_HEAD_FRAME,
  paintBill,
  PRIMARY_FEATHERS,
  TAIL_FEATHERS,
} from './duck';
import { type FeatherRow, paintFeatherRow, type Plumage, POINTED_FEATHER } from './feathers';

const DARK_COLOR = '#1E1A28';
const IVORY = '#FFFBF0';
const SHADOW_COLOR = '#1E142866';
const DARK_PLUMAGE: Plumage = {
  colors: ['#5A4638', '#2E3454'],
  edgeColor: '#F2EAD8',
  shadowColor: SHADOW_COLOR,
};
const BACK_PLUMAGE: Plumage = {
  colors: ['#8E5236', '#B8803E', '#D8AE62'],
  edgeColor: '#5A3420',
  shadowColor: SHADOW_COLOR,
};
const BLUE_PLUMAGE: Plumage = {
  colors: ['#4A3C90', '#2A6AD0', '#2AC0C8'],
  edgeColor: IVORY,
  shadowColor: SHADOW_COLOR,
};
const RUFF_PLUMAGE: Plumage = {
  colors: ['#FBB552', '#EC7D26', '#C9501A'],
  edgeColor: '#FFD894',
  shadowColor: '#7A2A1033',
};

const CREST_COLORS = ['#14907A', '#1CAA9A', '#5A48B0', '#D0601E', '#C0501E', '#1E7A7A', '#24408A'];
const WING_TIPS: FeatherRow = {
  ...PRIMARY_FEATHERS,
  roots: '-8,7.4 -10,4.6',
  count: 3,
  lengths: [14, 17],
  width: 3.4,
  bend: 0.3,
};
const SCAPULARS: FeatherRow = {
  roots: '10,6.5 9,4',
  count: 3,
  degrees: [163, 175],
  lengths: [16, 22],
  width: 3.4,
  bend: 0.36,
  profile: [0, 0.8, 1, 0.9, 0.6, 0],
};
const RUFF: FeatherRow = {
  roots: '6,3 11,4.5 15,3.8',
  count: 9,
  degrees: [150, 128],
  lengths: [9, 6.5],
  width: 2,
  bend: 0.4,
  profile: POINTED_FEATHER,
};
const MANTLE_ROW_POSITIONS = [-4, 3, 10];
/** Moves the head forward of the neck's base, so that it clears the breast. */
const HEAD_TRANSFORM = { position: [3, 0] as const, scale: 1.04 };

function paintFlank(canvas: Canvas): void {
  for (const x of createRange(26, -20, 8)) {
    strokeLine(canvas, parseCurve(`${x + 1},9 ${x},14 ${x + 1},18`), 0.2, '#8A5A2A', {
      opacity: 0.4,
    });
  }
  paintStripe(canvas, '11,5 12.5,11 11,18', [3, 6.5, 7], DARK_COLOR);
  paintStripe(canvas, '11.8,6 14,11 13,18', [0.4, 1.4, 1.5], IVORY);
  paintStripe(canvas, '10,6 11,11 9.6,18', [0.4, 1.4, 1.5], IVORY);
}

function paintSail(context: PaintContext): void {
  const { canvas } = context;
  const rim = parseCurve('-2,9.4 -4.5,15 -10,19.2 -17,20.2 -22.5,18');
  const shaft = parseCurve('-22.5,18 -19.5,13 -14,8.6 -2,9.4');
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
  fillShape(canvas, createTaperedOutline(shaft, [0, 0.7, 1.2, 0]), '#27367E');
}

function paintBack(context: PaintContext): void {
  const { canvas } = context;
  paintGlaze(canvas, [-4, 0], [20, 6.5], '#7E5434');
  paintBothSides(canvas, () => {
    paintFeatherRow(context, WING_TIPS, DARK_PLUMAGE);
    paintFeatherRow(context, SCAPULARS, BLUE_PLUMAGE);
  });
  for (const x of MANTLE_ROW_POSITIONS) {
    const row: FeatherRow = {
      roots: `${x + 1},3.2 ${x},1.1`,
      count: 2,
      degrees: [178, 180],
      lengths: [11, 14],
      width: 3.6,
      profile: POINTED_FEATHER,
    };
    paintBothSides(canvas, () => paintFeatherRow(context, row, BACK_PLUMAGE));
  }
  paintGlaze(canvas, [10.5, 0], [5, 7], '#7A3458');
}

function paintMandarinBody(context: PaintContext): void {
  const { canvas } = context;
  paintBodyPart(context, DUCK_BODY_OUTLINE, {
    fill: {
      from: [-29, 0],
      to: [25, 0],
      colors: [IVORY, '#F4D08A', '#EDBA66', '#8A3274', '#A8407A'],
      stops: [0.16, 0.32, 0.7, 0.76, 1],
    },
    edgeColor: '#6A3428',
    edgeWidth: 2.4,
  });
  withClip(canvas, DUCK_BODY_OUTLINE, () => paintBothSides(canvas, () => paintFlank(canvas)));
  paintBothSides(canvas, () =>
    paintFeatherRow(
      context,
      {
        ...TAIL_FEATHERS,
        roots: '-19,3.4 -22,0',
        count: 3,
        degrees: [174, 180],
        lengths: [11, 12.6],
      },
      BACK_PLUMAGE,
    ),
  );
  paintBack(context);
  paintBothSides(canvas, () => paintSail(context));
}

function paintMandarinHead(context: PaintContext): void {
  const { canvas } = context;
  paintBothSides(canvas, () => paintFeatherRow(context, RUFF, RUFF_PLUMAGE));
  paintBodyPart(context, parseSymmetricOutline('19,0 17.6,3.4 13.5,6.2 8,6.2 2,4 -4,1.4 -6,0'), {
    fill: { from: [19, 0], to: [9, 0], colors: ['#F8BC62', IVORY, IVORY] },
    edgeColor: '#C89A6A',
    edgeWidth: 1,
    shadow: { color: '#3A140C99', blur: 1 },
  });
  paintBodyPart(context, parseSymmetricOutline('18.6,0 16,1.9 11,3 5,3.1 -2,2 -8,0'), {
    fill: { from: [19, 0], to: [-7, 0], colors: CREST_COLORS },
    edgeColor: DARK_COLOR,
    edgeWidth: 0.7,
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
  paint: (context) =>
    withTransform(context.canvas, HEAD_TRANSFORM, () => paintMandarinHead(context)),
});
