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

/** Something that stands in the garden. Its reflection is mirrored about `groundY`. */
interface Fixture {
  name: string;
  groundY: number;
  paint(context: PaintContext): void;
}

/** The landscape is transparent above this line, so the texture leaves that part out. */
const TOP_Y = 52;
const PIXELS_PER_POINT = 2.26;

const TREE_LINE: Fixture = { name: 'treeLine', groundY: HORIZON_Y, paint: paintTreeLine };

/** Ordered from far to near. */
const FIXTURES: Fixture[] = [
  { name: 'bridge', groundY: BRIDGE_WATERLINE_Y, paint: paintBridge },
  { name: 'pine', groundY: 228, paint: paintPine },
  { name: 'lantern', groundY: LANTERN_WATERLINE_Y, paint: paintLantern },
  ...SHRUBS.map((shrub): Fixture => ({
    name: `shrub${shrub.base}`,
    groundY: shrub.base[1],
    paint: (context) => paintMound(context, shrub),
  })),
  ...ROCKS.map((rock): Fixture => ({
    name: `rock${rock}`,
    groundY: rock[1],
    paint: (context) => paintRock(context, rock),
  })),
].sort((a, b) => a.groundY - b.groundY);

/** Seeds by name, so that a fixture and its reflection are the same picture. */
function paintFixture(canvas: Canvas, fixture: Fixture): void {
  fixture.paint({ canvas, random: createRandom(fixture.name) });
}

function paintReflections(canvas: Canvas): void {
  for (const fixture of [TREE_LINE, ...FIXTURES]) {
    withTransform(canvas, { position: [0, 2 * fixture.groundY], scale: [1, -1] }, () =>
      paintFixture(canvas, fixture),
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
    paintFixture(canvas, TREE_LINE);
    paintWater(context, paintReflections);
    paintLilyPads(context);
    paintBanks(context);
    SHRUBS.forEach((shrub) => paintGroundShadow(context, shrub.base, shrub.width));
    FIXTURES.forEach((fixture) => paintFixture(canvas, fixture));
  },
};
