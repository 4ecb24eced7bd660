import {
  createClosedSpline,
  createRange,
  fillCircle,
  fillShape,
  fillWatercolor,
  type HexColor,
  lerp,
  type PaintContext,
  type Point,
  strokeLine,
  transformPoints,
  withTransform,
} from '../toolkit';

export const BRIDGE_WATERLINE_Y = 227;

const CENTER_X = 456;
const HALF_SPAN = 86;
const FOOT_Y = 219;
const RISE = 29;
/** The arch blends a parabola with a quartic, which flattens its crown. */
const QUARTIC_WEIGHT = 0.2;
const RAILING_HEIGHT = 17;
/** The middle rail, the handrail and the girder. `elevation` is that of the top edge. */
const BEAMS = [
  { elevation: 10, thickness: 1.8 },
  { elevation: RAILING_HEIGHT, thickness: 2.6 },
  { elevation: 1.5, thickness: 7 },
];
const BALUSTER_POSITIONS = createRange(13, -0.96, 0.96);
const POST_POSITIONS = createRange(7, -0.96, 0.96);
const PIER_POSITIONS = [-0.56, 0.56];
const PLANK_COUNT = 40;
/** The far side shows above and beside the near side. */
const FAR_SIDE_OFFSET: Point = [5, -5];

const NEAR_LACQUER = ['#F2794A', '#D9432B', '#A82C22'];
const FAR_LACQUER = ['#CF6248', '#B24232', '#8E3028'];
const LACQUER_EDGE_COLOR = '#6E1C1A';
const UNDERSIDE_COLOR = '#4A2524';
const DECK_COLOR = '#C9A57A';
const BRASS_COLORS = ['#FFE9A6', '#D9A441', '#8F6226'];
const FINIAL_OUTLINE: Point[] = [
  [0, -6.6],
  [0.7, -5],
  [2.2, -3.2],
  [1.5, -1.2],
  [2, 0],
  [-2, 0],
  [-1.5, -1.2],
  [-2.2, -3.2],
  [-0.7, -5],
];

/** `position` runs from -1 at the left foot to 1 at the right foot. */
function getArchPoint(position: number, elevation: number): Point {
  const curve = lerp(position ** 2, position ** 4, QUARTIC_WEIGHT);
  return [CENTER_X + position * HALF_SPAN, FOOT_Y - RISE * (1 - curve) - elevation];
}

function createArch(elevation: number): Point[] {
  return createRange(48, -1, 1).map((position) => getArchPoint(position, elevation));
}

function paintBeam(
  context: PaintContext,
  elevation: number,
  thickness: number,
  lacquer: HexColor[],
): void {
  const topEdge = createArch(elevation);
  const bottomEdge = createArch(elevation - thickness);
  fillWatercolor(context, [...topEdge, ...bottomEdge.toReversed()], {
    fill: lacquer[1],
    edgeColor: LACQUER_EDGE_COLOR,
    edgeWidth: 0,
    textureSize: 9,
  });
  strokeLine(
    context.canvas,
    createArch(elevation - thickness * 0.2),
    thickness * 0.28,
    lacquer[0],
    { opacity: 0.85 },
  );
  strokeLine(
    context.canvas,
    createArch(elevation - thickness * 0.85),
    thickness * 0.3,
    lacquer[2],
    { opacity: 0.8 },
  );
}

function paintPost(
  context: PaintContext,
  [x, top]: Point,
  bottom: number,
  width: number,
  colors: HexColor[],
): void {
  const [left, right] = [x - width / 2, x + width / 2];
  fillWatercolor(
    context,
    [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
    ],
    {
      fill: { from: [left, 0], to: [right, 0], colors },
      edgeColor: LACQUER_EDGE_COLOR,
      edgeWidth: 0,
    },
  );
}

function paintSide(context: PaintContext, lacquer: HexColor[]): void {
  for (const position of PIER_POSITIONS) {
    paintPost(context, getArchPoint(position, -3), BRIDGE_WATERLINE_Y, 3.6, [
      lacquer[2],
      UNDERSIDE_COLOR,
    ]);
  }
  for (const position of BALUSTER_POSITIONS) {
    paintPost(context, getArchPoint(position, 9), getArchPoint(position, 0)[1], 1.4, lacquer);
  }
  BEAMS.forEach(({ elevation, thickness }) => paintBeam(context, elevation, thickness, lacquer));
  for (const position of POST_POSITIONS) {
    const isEndPost = Math.abs(position) > 0.9;
    const top = getArchPoint(position, RAILING_HEIGHT + (isEndPost ? 5 : 2));
    paintPost(context, top, getArchPoint(position, -2)[1], isEndPost ? 4.4 : 3, lacquer);
    const finial = transformPoints(createClosedSpline(FINIAL_OUTLINE), {
      position: top,
      scale: isEndPost ? 1.15 : 0.75,
    });
    fillShape(context.canvas, finial, {
      from: [top[0] - 2, top[1] - 5],
      to: [top[0] + 2.5, top[1]],
      colors: BRASS_COLORS,
    });
    fillCircle(context.canvas, getArchPoint(position, -2.6), 0.9, BRASS_COLORS[1]);
  }
}

function paintDeck({ canvas }: PaintContext): void {
  const createBand = (elevation: number): Point[] => [
    ...createArch(elevation),
    ...transformPoints(createArch(elevation), { position: FAR_SIDE_OFFSET }).reverse(),
  ];
  strokeLine(canvas, createArch(-5.5).slice(2, -2), 4, UNDERSIDE_COLOR);
  fillShape(canvas, createBand(1), DECK_COLOR);
  for (const position of createRange(PLANK_COUNT, -1, 1)) {
    const plank = transformPoints([[0, 0], FAR_SIDE_OFFSET], {
      position: getArchPoint(position, 1),
    });
    strokeLine(canvas, plank, 0.35, UNDERSIDE_COLOR, { opacity: 0.45 });
  }
}

/** A lacquered drum bridge. */
export function paintBridge(context: PaintContext): void {
  withTransform(context.canvas, { position: FAR_SIDE_OFFSET }, () =>
    paintSide(context, FAR_LACQUER),
  );
  paintDeck(context);
  paintSide(context, NEAR_LACQUER);
}
