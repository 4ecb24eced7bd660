import {
  createArc,
  createBlob,
  createEllipse,
  createLimbOutline,
  createRange,
  createTaperedOutline,
  defineAnchoredSprite,
  fillCircle,
  fillShape,
  type PaintContext,
  parseCurve,
  parsePoints,
  parseSymmetricOutline,
  type Polyline,
  samplePolyline,
  strokeLine,
  toRadians,
  withClip,
} from '../toolkit';
import {
  type BodyPartStyle,
  paintBodyPart,
  paintBothSides,
  paintEye,
  paintGlaze,
  paintStripe,
} from './anatomy';

interface Foot {
  /** The curve that ends at the base of the toes: a whole foreleg, or a hind leg from the ankle. */
  limb: string;
  toeDegrees: readonly [number, number];
  toeLengths: readonly number[];
  isWebbed?: boolean;
}

interface FrogPose {
  hand: Foot;
  foot: Foot;
  thigh: string;
  shin: string;
}

const SITTING: FrogPose = {
  hand: {
    limb: '4,5 3.8,10.4 7,13 11.5,12.6',
    toeDegrees: [-35, 75],
    toeLengths: [3.2, 4.6, 4.8, 3.6],
  },
  thigh: '-12,3 -7.5,8.5 -1.5,12.6',
  shin: '-1.4,13.2 -8.5,13.6 -16,9.6',
  foot: {
    limb: '-16,9.8 -13.5,13.6 -9.5,16',
    toeDegrees: [-2, 80],
    toeLengths: [5.4, 6.6, 4.6, 3.2],
    isWebbed: true,
  },
};

const JUMPING: FrogPose = {
  hand: {
    limb: '4,5 5.6,10.4 9.6,13 15,13',
    toeDegrees: [-45, 60],
    toeLengths: [3.2, 4.6, 4.8, 3.6],
  },
  thigh: '-11,2.6 -16,7 -21.5,11.6',
  shin: '-21.5,11.8 -27.5,10 -33.5,7.6',
  foot: {
    limb: '-33.5,7.6 -36.5,9 -39.5,11',
    toeDegrees: [110, 195],
    toeLengths: [4.6, 6.4, 6.4, 5],
    isWebbed: true,
  },
};

const DARK_GREEN = '#33701F';
const SKIN: BodyPartStyle = {
  fill: '#9CD043',
  edgeColor: DARK_GREEN,
  edgeWidth: 1.6,
  edgeOpacity: 0.55,
  outlineOpacity: 0.7,
  shadow: { color: '#1C4416B3', blur: 1 },
};
const TOE = {
  color: '#C3DA66',
  padColor: '#F6DC86',
  padRadius: 0.9,
  widths: [1.4, 0.9, 0.8],
  bend: 0.25,
};
const LIMB_WIDTHS = {
  limb: [3.6, 3.3, 2.9, 2.1],
  thigh: [5.5, 7.6, 6.6, 4],
  shin: [3.8, 5.6, 4.8, 2.8],
};
const BODY_OUTLINE = parseSymmetricOutline(
  '19,0 17.6,3.4 13.6,7 8,8.8 3,8.4 -3,9 -9,7 -13.4,3.4 -15,0',
);
const BACK_SPOTS = parsePoints('3,2.6 0,-2.8 -3.5,2.9 -6.5,-2.4 -9.5,1.8 -1,7 -4,-6.9 2,-7');

function paintFoot(context: PaintContext, foot: Foot): void {
  const { canvas } = context;
  const limb = parseCurve(foot.limb);
  const base = limb[limb.length - 1];
  const toes = createRange(foot.toeLengths.length, ...foot.toeDegrees).map((degrees, index) =>
    createArc(base, toRadians(degrees), foot.toeLengths[index], -TOE.bend),
  );
  if (foot.isWebbed) {
    fillShape(canvas, [base, ...toes.map((toe) => samplePolyline(toe, 0.75).point)], TOE.color, {
      opacity: 0.7,
    });
  }
  const toeStyle = { edgeColor: DARK_GREEN, edgeWidth: 0, outlineWidth: 0.2 };
  for (const toe of toes) {
    paintBodyPart(context, createLimbOutline(toe, TOE.widths), { ...toeStyle, fill: TOE.color });
    paintBodyPart(context, createEllipse(toe[toe.length - 1], [TOE.padRadius, TOE.padRadius]), {
      ...toeStyle,
      fill: TOE.padColor,
    });
  }
  paintBodyPart(context, createLimbOutline(limb, LIMB_WIDTHS.limb), {
    ...SKIN,
    fill: { from: limb[0], to: base, colors: ['#9CD043', TOE.color] },
    edgeWidth: 1.2,
    shadow: undefined,
  });
}

function paintBandedLimb(context: PaintContext, spine: Polyline, widths: readonly number[]): void {
  const { canvas, random } = context;
  const outline = createLimbOutline(spine, widths);
  paintBodyPart(context, outline, SKIN);
  withClip(canvas, outline, () => {
    for (const fraction of createRange(3, 0.25, 0.75)) {
      const { point, angle } = samplePolyline(spine, fraction);
      fillShape(
        canvas,
        createBlob(random, {
          center: point,
          radius: [0.8, 3.4],
          rotation: angle,
          irregularity: 0.3,
        }),
        DARK_GREEN,
        { opacity: 0.36, blur: 0.25 },
      );
    }
    fillShape(canvas, createTaperedOutline(spine, [0, 1.4, 1.2, 0]), '#F2FFC0', {
      opacity: 0.55,
      blur: 0.6,
    });
  });
}

function paintTrunk(context: PaintContext): void {
  const { canvas, random } = context;
  paintBodyPart(context, BODY_OUTLINE, {
    ...SKIN,
    fill: { center: [7, 0], radius: 22, colors: ['#C2E45A', '#9ED244', '#74B838'] },
    edgeWidth: 2.8,
  });
  for (const center of BACK_SPOTS) {
    fillShape(
      canvas,
      createBlob(random, { center, radius: [random.between(1, 1.7), 0.95], irregularity: 0.25 }),
      DARK_GREEN,
      { opacity: 0.5, blur: 0.15 },
    );
  }
  paintStripe(canvas, '16,0 2,0 -13,0', [0, 0.9, 0.9, 0], '#EEF8B0', { opacity: 0.6, blur: 0.2 });
  paintBothSides(canvas, () => {
    paintStripe(canvas, '8,5.4 2,5.4 -5,5.4 -12,2.6', [0.4, 1.1, 0.9, 0], '#F6F0A8', {
      opacity: 0.85,
    });
    fillCircle(canvas, [16.6, 1.5], 0.35, DARK_GREEN);
    paintBodyPart(context, createEllipse([11, 5.9], [3.7, 3.3], -0.5), {
      ...SKIN,
      fill: '#B4DE52',
      edgeWidth: 1,
    });
    paintEye(canvas, {
      center: [11.5, 6.7],
      radius: [2.15, 1.65],
      rotation: -0.55,
      irisColor: '#F2C246',
    });
    strokeLine(canvas, parseCurve('8.7,7 9.8,4.9 12.4,4'), 0.45, '#D9F088');
  });
  paintGlaze(canvas, [3, -2], [5, 1.4], '#FFFFFF55');
}

function paintFrog(context: PaintContext, pose: FrogPose): void {
  paintBothSides(context.canvas, () => {
    paintFoot(context, pose.foot);
    paintBandedLimb(context, parseCurve(pose.thigh), LIMB_WIDTHS.thigh);
    paintBandedLimb(context, parseCurve(pose.shin), LIMB_WIDTHS.shin);
    paintFoot(context, pose.hand);
  });
  paintTrunk(context);
}

export const FROG_SITTING = defineAnchoredSprite({
  name: 'frogSitting',
  width: 44,
  height: 42,
  shadow: { blur: 1.5 },
  paint: (context) => paintFrog(context, SITTING),
});
export const FROG_JUMPING = defineAnchoredSprite({
  name: 'frogJumping',
  width: 70,
  height: 44,
  anchor: [48, 22],
  shadow: { blur: 2.5 },
  paint: (context) => paintFrog(context, JUMPING),
});
