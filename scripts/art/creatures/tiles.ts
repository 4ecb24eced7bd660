import { leafMedium } from '../plants/lotusLeaves';
import {
  createCollectionTile,
  type ImageJob,
  type PaintContext,
  paintSprite,
  type SpriteDefinition,
  toRadians,
  type Transform,
  withLayer,
  withTransform,
} from '../toolkit';
import { paintBothSides } from './anatomy';
import { DRAGONFLY_BLUE, DRAGONFLY_RED, DRAGONFLY_WINGS } from './dragonfly';
import { DUCK, DUCK_HEAD, DUCKLING, paintWholeDuck } from './duck';
import { FROG_SITTING } from './frog';
import { paintCurvedKoi } from './koi/curvedKoi';
import { BUTTERFLY, GOLDEN } from './koi/varieties';
import { MANDARIN_DUCK, MANDARIN_DUCK_HEAD } from './mandarinDuck';
import { paintRipples } from './ripples';
import { TURTLE, TURTLE_FLIPPER } from './turtle';

const RIPPLE_STYLE = { width: 1.1, opacity: 0.5 };

function paintGoldenKoi({ canvas }: PaintContext): void {
  paintCurvedKoi(canvas, GOLDEN, {
    headingDegrees: [186, 182, 160, 126, 116, 146, 190],
    position: [100, 79],
    scale: 0.88,
    pixelsPerUnit: 4,
  });
}

function paintButterflyKoi({ canvas }: PaintContext): void {
  paintCurvedKoi(canvas, BUTTERFLY, {
    headingDegrees: [4, 8, 30, 52, 40, 8, -14],
    position: [96, 76],
    scale: 0.68,
    pixelsPerUnit: 3,
  });
}

function paintDuckFamily(context: PaintContext): void {
  paintRipples(context, { ...RIPPLE_STYLE, center: [128, 66], radii: [44, 56] });
  withTransform(
    context.canvas,
    { position: [122, 62], rotation: toRadians(-18), scale: 1.45 },
    () => paintWholeDuck(context, DUCK, DUCK_HEAD, toRadians(30)),
  );
  paintSprite(context, DUCKLING, { position: [36, 76], rotation: toRadians(-20), scale: 1.5 });
  paintSprite(context, DUCKLING, { position: [56, 122], rotation: toRadians(-38), scale: 1.5 });
  paintSprite(context, DUCKLING, { position: [116, 124], rotation: toRadians(-12), scale: 1.6 });
}

function paintMandarinDuck(context: PaintContext): void {
  paintRipples(context, { ...RIPPLE_STYLE, center: [100, 79], radii: [60, 72] });
  withTransform(context.canvas, { position: [91, 82], rotation: toRadians(-24), scale: 2.15 }, () =>
    paintWholeDuck(context, MANDARIN_DUCK, MANDARIN_DUCK_HEAD, toRadians(16)),
  );
}

function paintPondTurtle(context: PaintContext): void {
  paintRipples(context, { ...RIPPLE_STYLE, center: [100, 79], radii: [62, 73] });
  withTransform(
    context.canvas,
    { position: [99, 79], rotation: toRadians(-30), scale: 2.2 },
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

function paintRestingFrog(context: PaintContext): void {
  const { canvas } = context;
  paintRipples(context, {
    center: [100, 67],
    radii: [55, 60, 65],
    width: 1.2,
    opacity: 0.7,
    color: '#5FAFA2',
  });
  withLayer(canvas, { shadow: { offset: [1.5, 2.5], blur: 2, color: '#06343A55' } }, () => {
    paintSprite(context, leafMedium, { position: [100, 67], rotation: toRadians(100), scale: 1.2 });
  });
  withLayer(canvas, { shadow: { offset: [1.5, 2.5], blur: 1.6, color: '#0A3220B3' } }, () =>
    paintSprite(context, FROG_SITTING, {
      position: [101, 65],
      rotation: toRadians(-62),
      scale: 1.7,
    }),
  );
}

export const CREATURE_TILES: ImageJob[] = [
  createCollectionTile('goldenKoi', paintGoldenKoi),
  createCollectionTile('duckFamily', paintDuckFamily),
  createCollectionTile('pondTurtle', paintPondTurtle),
  createCollectionTile('dragonflies', paintDragonflies),
  createCollectionTile('mandarinDuck', paintMandarinDuck),
  createCollectionTile('butterflyKoi', paintButterflyKoi),
  { outputPath: 'assets/art/resting-frog.webp', width: 200, height: 134, paint: paintRestingFrog },
];
