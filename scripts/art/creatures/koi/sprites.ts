import { createKoiPainter, paintStraightKoi } from './paintKoi';
import { BUTTERFLY, KOHAKU, type KoiVariety, STANDARD_VARIETIES } from './varieties';
import { defineAnchoredSprite, type SpriteDefinition, withTransform } from '../../toolkit';

const POINTS_PER_UNIT = 0.7;
const SHADOW_BLUR = 4;
/** Varieties with the same fins share a shadow. */
const SHADOW_NAMES = new Map([
  [KOHAKU, 'koiShadow'],
  [BUTTERFLY, 'koiButterflyShadow'],
]);

function defineKoiSprite(variety: KoiVariety): SpriteDefinition {
  const [width, height] = variety.fins.size.map((units) => Math.round(units * POINTS_PER_UNIT));
  const shadowName = SHADOW_NAMES.get(variety);
  return defineAnchoredSprite({
    name: variety.name,
    width,
    height,
    anchor: [0, height / 2],
    grain: 0.15,
    shadow: shadowName ? { name: shadowName, blur: SHADOW_BLUR } : undefined,
    paint: ({ canvas }) =>
      withTransform(canvas, { scale: POINTS_PER_UNIT }, () =>
        paintStraightKoi(canvas, createKoiPainter(variety)),
      ),
  });
}

export const KOI_SPRITES = [...STANDARD_VARIETIES, BUTTERFLY].map(defineKoiSprite);
