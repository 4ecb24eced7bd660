import { FROG_SITTING } from './frog';
import { paintRipples } from './ripples';
import { LEAF_MEDIUM, LEAF_SMALL } from '../plants/lotusLeaves';
import { PINK_LOTUS } from '../plants/waterFlowers';
import {
  type DropShadow,
  fillWatercolor,
  type ImageJob,
  type PaintContext,
  paintSprite,
  parseOutline,
  type Point,
  toRadians,
  withLayer,
} from '../toolkit';

const CENTER: Point = [96, 67];
const POOL_OUTLINE = parseOutline(
  '6,62 18,30 52,13 96,5 140,13 174,34 194,68 184,104 148,121 102,129 58,119 22,98',
);
const LEAF_SHADOW: DropShadow = { offset: [2, 3.5], blur: 2.2, color: '#06343A70' };
const FROG_SHADOW: DropShadow = { offset: [1.5, 2.5], blur: 1.6, color: '#0A3220CC' };

function paintRestingFrog(context: PaintContext): void {
  const { canvas } = context;
  fillWatercolor(context, POOL_OUTLINE, {
    fill: { center: CENTER, radius: 98, colors: ['#1F7478', '#2F8C87', '#7CC2AC'] },
    edgeColor: '#2B8583',
    edgeWidth: 2.5,
    texture: 0.45,
    textureSize: 40,
  });
  withLayer(canvas, { blendMode: 'SrcATop' }, () =>
    paintRipples(context, { center: CENTER, radii: [53, 62, 74], width: 1.2, opacity: 0.6 }),
  );
  withLayer(canvas, { shadow: LEAF_SHADOW }, () => {
    paintSprite(context, LEAF_SMALL, { position: [162, 82], rotation: toRadians(-70), scale: 0.9 });
    paintSprite(context, LEAF_SMALL, { position: [33, 52], rotation: toRadians(150), scale: 0.6 });
    paintSprite(context, LEAF_MEDIUM, { position: CENTER, rotation: toRadians(20), scale: 1.12 });
    paintSprite(context, PINK_LOTUS, { position: [156, 56], scale: 0.56 });
  });
  withLayer(canvas, { shadow: FROG_SHADOW }, () =>
    paintSprite(context, FROG_SITTING, {
      position: [95, 66],
      rotation: toRadians(-112),
      scale: 1.55,
    }),
  );
}

/** The illustration of the empty and error states. */
export const RESTING_FROG: ImageJob = {
  outputPath: 'assets/art/resting-frog.webp',
  width: 200,
  height: 134,
  paint: paintRestingFrog,
};
