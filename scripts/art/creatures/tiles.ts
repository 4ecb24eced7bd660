import {
  createCollectionTile,
  type ImageJob,
  type PaintContext,
  paintSprite,
  type SpriteDefinition,
  toRadians,
  type Transform,
  withTransform,
} from '../toolkit';
import { paintBothSides } from './anatomy';
import { DRAGONFLY_BLUE, DRAGONFLY_RED, DRAGONFLY_WINGS } from './dragonfly';
import { DUCK, DUCK_HEAD, paintWholeDuck } from './duck';
import { DUCKLING } from './duckling';
import { paintCurvedKoi } from './koi/curvedKoi';
import { createKoiPainter } from './koi/paintKoi';
import { BUTTERFLY, GOLDEN } from './koi/varieties';
import { MANDARIN_DUCK, MANDARIN_DUCK_HEAD } from './mandarinDuck';
import { RESTING_FROG } from './restingFrog';
import { paintRipples } from './ripples';
import { TURTLE, TURTLE_FLIPPER } from './turtle';

const RIPPLE_STYLE = { width: 1.1, opacity: 0.5 };

function paintGoldenKoi({ canvas }: PaintContext): void {
  paintCurvedKoi(canvas, createKoiPainter(GOLDEN), {
    headingDegrees: [170, 176, 168, 138, 118, 146, 200],
    finSpreadDegrees: [8, -4],
    position: [102, 81],
    scale: 0.85,
  });
}

function paintButterflyKoi({ canvas }: PaintContext): void {
  paintCurvedKoi(canvas, createKoiPainter(BUTTERFLY), {
    headingDegrees: [20, 14, 14, 30, 50, 42, 6, -22],
    finSpreadDegrees: [-2, 6],
    position: [97, 79],
    scale: 0.66,
  });
}

function paintDuckFamily(context: PaintContext): void {
  paintRipples(context, { ...RIPPLE_STYLE, center: [118, 62], radii: [42, 54] });
  withTransform(
    context.canvas,
    { position: [114, 62], rotation: toRadians(-18), scale: 1.45 },
    () => paintWholeDuck(context, DUCK, DUCK_HEAD, toRadians(30)),
  );
  paintSprite(context, DUCKLING, { position: [32, 88], rotation: toRadians(-20), scale: 1.5 });
  paintSprite(context, DUCKLING, { position: [66, 124], rotation: toRadians(-38), scale: 1.5 });
  paintSprite(context, DUCKLING, { position: [124, 124], rotation: toRadians(-12), scale: 1.6 });
}

function paintMandarinDuck(context: PaintContext): void {
  paintRipples(context, { ...RIPPLE_STYLE, center: [100, 79], radii: [60, 72] });
  withTransform(context.canvas, { position: [86, 84], rotation: toRadians(-24), scale: 2.05 }, () =>
    paintWholeDuck(context, MANDARIN_DUCK, MANDARIN_DUCK_HEAD, toRadians(16)),
  );
}

function paintPondTurtle(context: PaintContext): void {
  paintRipples(context, { ...RIPPLE_STYLE, center: [100, 79], radii: [62, 73] });
  withTransform(
    context.canvas,
    { position: [99, 81], rotation: toRadians(-26), scale: 2.1 },
    () => {
      paintBothSides(context.canvas, () => {
        paintSprite(context, TURTLE_FLIPPER, { position: [11, 11], rotation: toRadians(52) });
        paintSprite(context, TURTLE_FLIPPER, {
          position: [-13, 10],
          rotation: toRadians(140),
          scale: 0.85,
        });
      });
      paintSprite(context, TURTLE, {});
    },
  );
}

function paintDragonflies(context: PaintContext): void {
  const paintDragonfly = (body: SpriteDefinition, transform: Transform): void =>
    [DRAGONFLY_WINGS, body].forEach((sprite) => paintSprite(context, sprite, transform));
  paintDragonfly(DRAGONFLY_RED, { position: [146, 92], rotation: toRadians(-118), scale: 1.8 });
  paintDragonfly(DRAGONFLY_BLUE, { position: [66, 58], rotation: toRadians(-62), scale: 2.3 });
}

export const CREATURE_TILES: ImageJob[] = [
  createCollectionTile('goldenKoi', paintGoldenKoi),
  createCollectionTile('duckFamily', paintDuckFamily),
  createCollectionTile('pondTurtle', paintPondTurtle),
  createCollectionTile('dragonflies', paintDragonflies),
  createCollectionTile('mandarinDuck', paintMandarinDuck),
  createCollectionTile('butterflyKoi', paintButterflyKoi),
  RESTING_FROG,
];
