import type { Canvas } from 'canvaskit-wasm';

import {
  HORIZON_Y,
  LANDSCAPE_HEIGHT,
  LANDSCAPE_WIDTH,
  LANTERN_WATERLINE_Y,
} from '@/features/scene/worklets/garden/gardenLayout';

import { createRandom, type PaintContext, type SpriteDefinition, withTransform } from '../toolkit';
import { paintBanks, paintGroundShadow } from './banks';
import { BRIDGE_WATERLINE_Y, paintBridge } from './bridge';
import { paintMound } from './foliage';
import { paintLantern } from './lantern';
import { paintPine } from './pine';
import { ROCKS, SHRUBS } from './placements';
import { paintRock } from './rocks';
import { paintTreeLine } from './trees';
import { paintLilyPads, paintWater } from './water';

/** A plant, rock or structure. Its reflection is mirrored about `groundY`. */
interface LandscapeElement {
  name: string;
  groundY: number;
  paint(context: PaintContext): void;
}

/** The landscape is transparent above this line, so the texture leaves that part out. */
const TOP_Y = 52;
const PIXELS_PER_POINT = 2.26;

const TREE_LINE: LandscapeElement = { name: 'treeLine', groundY: HORIZON_Y, paint: paintTreeLine };

/** Ordered from far to near. */
const ELEMENTS: LandscapeElement[] = [
  { name: 'bridge', groundY: BRIDGE_WATERLINE_Y, paint: paintBridge },
  { name: 'pine', groundY: 228, paint: paintPine },
  { name: 'lantern', groundY: LANTERN_WATERLINE_Y, paint: paintLantern },
  ...SHRUBS.map((shrub): LandscapeElement => ({
    name: `shrub${shrub.base}`,
    groundY: shrub.base[1],
    paint: (context) => paintMound(context, shrub),
  })),
  ...ROCKS.map((rock): LandscapeElement => ({
    name: `rock${rock}`,
    groundY: rock[1],
    paint: (context) => paintRock(context, rock),
  })),
].sort((a, b) => a.groundY - b.groundY);

/** Seeds by name, so that an element and its reflection are identical. */
function paintElement(canvas: Canvas, element: LandscapeElement): void {
  element.paint({ canvas, random: createRandom(element.name) });
}

function paintReflections(canvas: Canvas): void {
  for (const element of [TREE_LINE, ...ELEMENTS]) {
    withTransform(canvas, { position: [0, 2 * element.groundY], scale: [1, -1] }, () =>
      paintElement(canvas, element),
    );
  }
}

export const LANDSCAPE: SpriteDefinition = {
  name: 'landscape',
  width: LANDSCAPE_WIDTH,
  height: LANDSCAPE_HEIGHT - TOP_Y,
  anchor: [LANDSCAPE_WIDTH / 2, LANDSCAPE_HEIGHT - TOP_Y],
  pixelsPerPoint: PIXELS_PER_POINT,
  paint(context) {
    const { canvas } = context;
    canvas.translate(0, -TOP_Y);
    paintElement(canvas, TREE_LINE);
    paintWater(context, paintReflections);
    paintLilyPads(context);
    paintBanks(context);
    SHRUBS.forEach((shrub) => paintGroundShadow(context, shrub.base, shrub.width));
    ELEMENTS.forEach((element) => paintElement(canvas, element));
  },
};
