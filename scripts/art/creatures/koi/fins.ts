import {
  createRange,
  createTaperedOutline,
  fillShape,
  getDistance,
  type HexColor,
  type PaintContext,
  type Point,
  type Polyline,
  sampleProfile,
  samplePolyline,
  strokeLine,
  withAlpha,
  withClip,
  createSpline,
} from '../../toolkit';
import { parseCurve } from '../anatomy';

export interface FinColors {
  root: HexColor;
  membrane: HexColor;
  ray: HexColor;
  /** Pigment that runs out along a `frequency` of the rays, up to `reach` of their length. */
  streak?: { color: HexColor; frequency: number; reach: number };
}

interface Fin {
  /** Rays from root to tip, each with four control points. The other rays are interpolated. */
  guides: readonly string[];
  rayCount: number;
  /** How far the rays fall short of the guides' tips at most, as a fraction of their length. */
  fringe: number;
}

export interface FinSet {
  /** The extent of a koi with these fins, in koi units. */
  size: Point;
  paired: readonly Fin[];
  tail: readonly Fin[];
  dorsal: Fin;
}

export const STANDARD_FINS: FinSet = {
  size: [230, 110],
  paired: [
    {
      rayCount: 15,
      fringe: 0.04,
      guides: [
        '41,15 45,30 56,44 73,51',
        '43,15 51,29 65,40 82,45',
        '45,15 55,25 68,32 83,35',
        '48,15 56,21 64,24 74,25',
      ],
    },
    {
      rayCount: 9,
      fringe: 0.05,
      guides: [
        '103,13 108,22 117,29 129,32',
        '105,12 113,19 122,23 133,25',
        '108,11 115,14 121,16 128,17',
      ],
    },
  ],
  tail: [
    {
      rayCount: 27,
      fringe: 0.045,
      guides: [
        '160,-5.5 182,-11 203,-23 226,-27',
        '160,-3.5 182,-6 203,-14 225,-17',
        '160,-1.5 179,-2 198,-5 216,-6',
        '160,0 177,0 193,0.5 209,1',
        '160,1.5 179,3 198,6 217,8',
        '160,3.5 183,7 205,15 227,18',
        '160,5.5 183,11 205,22 228,28',
      ],
    },
  ],
  dorsal: {
    rayCount: 16,
    fringe: 0.1,
    guides: [
      '70,0 75,0.6 81,2.2 89,4.4',
      '88,0 93,0.8 99,2.8 106,4.6',
      '106,0 110,0.5 115,1.8 121,2.8',
      '124,0 127,0.1 130,0.3 134,0.6',
    ],
  },
};

export const LONG_FINS: FinSet = {
  size: [286, 157],
  paired: [
    {
      rayCount: 12,
      fringe: 0.14,
      guides: [
        '103,13 118,30 146,40 180,40',
        '105,12 121,24 143,30 168,29',
        '108,11 120,17 134,19 150,18',
      ],
    },
    {
      rayCount: 22,
      fringe: 0.13,
      guides: [
        '40,15 50,44 84,66 136,70',
        '42,15 58,41 90,56 130,57',
        '45,15 62,34 88,44 117,44',
        '48,15 60,25 76,30 95,29',
      ],
    },
  ],
  tail: [
    {
      rayCount: 14,
      fringe: 0.16,
      guides: [
        '160,-3 196,-6 232,-18 268,-14',
        '160,0 200,1 242,-3 284,2',
        '160,3 196,8 230,15 266,20',
      ],
    },
    {
      rayCount: 17,
      fringe: 0.13,
      guides: [
        '160,-5.5 194,-17 230,-43 279,-47',
        '160,-3.5 197,-11 235,-31 277,-30',
        '160,-1 188,-3 216,-11 246,-12',
      ],
    },
    {
      rayCount: 17,
      fringe: 0.13,
      guides: [
        '160,5.5 196,19 236,38 283,51',
        '160,3.5 198,13 236,26 276,33',
        '160,1 188,4 216,10 244,12',
      ],
    },
  ],
  dorsal: {
    rayCount: 18,
    fringe: 0.15,
    guides: [
      '68,0 76,1.5 87,5 102,8',
      '88,0 97,2 109,6 124,8',
      '106,0 115,1.5 127,5 142,7',
      '124,0 133,1 143,2.5 156,3',
    ],
  },
};

const MEMBRANE_ALPHAS = [1, 0.9, 0.66, 0.46];
const FOLD = { maxOpacity: 0.3, blur: 0.6, widthRatio: 2.2 };
const RAY = { widths: [0.5, 0.6, 0.45, 0.2], opacity: 0.62 };
const LEADING_RAY = { widths: [2.2, 1.7, 1, 0.1], opacity: 0.75 };
const STREAK = { widths: [2, 2.8, 2.6, 0], opacity: 0.85, blur: 0.5, variation: 0.18 };
const RIM = { width: 1.6, opacity: 0.4, blur: 0.9 };

function createRays({ random }: PaintContext, fin: Fin): Polyline[] {
  const guides = fin.guides.map(parseCurve);
  return createRange(fin.rayCount).map((fraction) => {
    const ray = guides[0].map((_, index): Point => [
      sampleProfile(
        guides.map((guide) => guide[index][0]),
        fraction,
      ),
      sampleProfile(
        guides.map((guide) => guide[index][1]),
        fraction,
      ),
    ]);
    return shortenRay(ray, 1 - random.between(0, fin.fringe));
  });
}

function shortenRay(ray: Polyline, fraction: number): Point[] {
  return createRange(ray.length, 0, fraction).map(
    (position) => samplePolyline(ray, position).point,
  );
}

export function paintFin(context: PaintContext, fin: Fin, colors: FinColors): void {
  const { canvas, random } = context;
  const rays = createRays(context, fin);
  const [leadingRay, trailingRay] = [rays[0], rays[rays.length - 1]];
  const tips = rays.map((ray) => ray[ray.length - 1]);
  const outline = [...leadingRay, ...createSpline(tips), ...[...trailingRay].reverse()];
  const root = rays[Math.floor(rays.length / 2)][0];
  const radius = Math.max(...tips.map((tip) => getDistance(root, tip)));
  const membraneColors = MEMBRANE_ALPHAS.map((alpha, index) =>
    withAlpha(index === 0 ? colors.root : colors.membrane, alpha),
  );
  fillShape(canvas, outline, { center: root, radius, colors: membraneColors });

  withClip(canvas, outline, () => {
    const foldWidth = (FOLD.widthRatio * radius) / fin.rayCount / 2;
    for (const ray of rays) {
      const opacity = FOLD.maxOpacity * random.between(0, 1) ** 2;
      fillShape(canvas, createTaperedOutline(ray, [0, foldWidth, foldWidth]), colors.membrane, {
        opacity,
        blur: FOLD.blur,
      });
      fillShape(canvas, createTaperedOutline(ray, RAY.widths), colors.ray, RAY);
    }
    const { streak } = colors;
    for (const ray of rays) {
      if (!streak || !random.chance(streak.frequency)) continue;
      const streakLine = shortenRay(ray, streak.reach + random.jitter(STREAK.variation));
      fillShape(canvas, createTaperedOutline(streakLine, STREAK.widths), streak.color, STREAK);
    }
    strokeLine(canvas, outline, RIM.width, colors.ray, RIM);
  });
  fillShape(
    canvas,
    createTaperedOutline(leadingRay, LEADING_RAY.widths),
    colors.membrane,
    LEADING_RAY,
  );
}
