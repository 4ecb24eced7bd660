import type { Image } from 'canvaskit-wasm';

import { BODY_HALF_WIDTH, BODY_LENGTH, getHalfWidth } from './body';
import { sampleScale } from './scaleGrid';
import type { KoiVariety, Marking, Pigment } from './varieties';
import {
  clamp,
  computeImage,
  createNoise,
  lerpChannels,
  lerpPoint,
  parseColor,
  parseTuples,
  type Point,
  type Random,
  smoothstep,
} from '../../toolkit';

const PIXELS_PER_UNIT = 5;
const HEAD = { endX: 43, gillSetback: 5, blendLength: 9 };
const PATTERN = { warpSize: 15, warp: 4.6, unionSharpness: 0.55, scaleSnap: 0.5, softness: 0.4 };
const MOTTLE = { size: 13, strength: 0.3, scaleVariation: 0.2, scaleSize: 1.7 };
const NET = { start: 0.66, end: 0.98 };
const LIGHT = { shadeStart: 0.35, shadeStrength: 0.78, sheenOffset: -0.16, sheenWidth: 0.34 };
const SNOUT = { startX: 4, endX: 20, shade: 0.3 };
const TAIL_FADE = { startX: 163, endX: 177 };
const SHEEN_COLOR = parseColor('#FFFDF0');

type Channels = readonly number[];

function mixChannels(from: Channels, to: Channels, fraction: number): number[] {
  return lerpChannels(from, to, clamp(fraction));
}

function parsePigment({ light, deep, net, shade }: Pigment): Record<keyof Pigment, Channels> {
  return {
    light: parseColor(light),
    deep: parseColor(deep),
    net: parseColor(net),
    shade: parseColor(shade),
  };
}

/** Returns the coverage in [0, 1] of the smooth union of the warped patches of `marking`. */
function createCoverageField(random: Random, marking: Marking): (point: Point) => number {
  const { roughness = 1, softness = PATTERN.softness } = marking;
  const noise = createNoise(random, 3);
  const patches = parseTuples(marking.patches);
  const warp = PATTERN.warp * roughness;
  return ([x, y]) => {
    const warpedX = x + warp * noise(x / PATTERN.warpSize, y / PATTERN.warpSize);
    const warpedY = y + warp * noise(y / PATTERN.warpSize, -x / PATTERN.warpSize);
    let field = 0;
    for (const [centerX, centerY, radiusX, radiusY] of patches) {
      const radius = Math.hypot((warpedX - centerX) / radiusX, (warpedY - centerY) / radiusY);
      field += Math.exp(-PATTERN.unionSharpness * (radius - 1) * Math.min(radiusX, radiusY));
    }
    return smoothstep(-softness, softness, Math.log(field) / PATTERN.unionSharpness);
  };
}

/** Computes the pattern, scales and lighting of a body. The image spans the body's bounds. */
export function computeSkin(random: Random, variety: KoiVariety): Image {
  const mottleNoise = createNoise(random);
  const ground = parsePigment(variety.ground);
  const markings = variety.markings.map((marking) => ({
    getCoverage: createCoverageField(random, marking),
    pigment: parsePigment(marking.pigment),
  }));
  const halfWidths = Array.from({ length: BODY_LENGTH * PIXELS_PER_UNIT }, (_, column) =>
    getHalfWidth(column / PIXELS_PER_UNIT),
  );

  return computeImage(halfWidths.length, 2 * BODY_HALF_WIDTH * PIXELS_PER_UNIT, (column, row) => {
    const [x, y] = [column / PIXELS_PER_UNIT, (row + 0.5) / PIXELS_PER_UNIT - BODY_HALF_WIDTH];
    if (Math.abs(y) > halfWidths[column] + 1) return [0, 0, 0, 0];
    const lateral = clamp(y / halfWidths[column], -1, 1);
    const scale = sampleScale(x, y, halfWidths[column]);
    const headEndX = HEAD.endX - HEAD.gillSetback * (1 - lateral ** 2);
    const scaleWeight = smoothstep(headEndX - 1, headEndX + HEAD.blendLength, x);
    const scaleTone =
      scaleWeight *
      mottleNoise(scale.center[0] / MOTTLE.scaleSize, scale.center[1] / MOTTLE.scaleSize);
    const net = scaleWeight * smoothstep(NET.start, NET.end, scale.edgeFraction);
    const depth =
      Math.abs(lateral) +
      MOTTLE.strength * mottleNoise(x / MOTTLE.size, y / MOTTLE.size) +
      MOTTLE.scaleVariation * scaleTone;
    const shade =
      LIGHT.shadeStrength * smoothstep(LIGHT.shadeStart, 1, Math.abs(lateral)) ** 2 +
      SNOUT.shade * smoothstep(SNOUT.endX, SNOUT.startX, x);

    const shadePigment = (pigment: typeof ground): Channels => {
      const color = mixChannels(pigment.light, pigment.deep, depth);
      const netted = mixChannels(color, pigment.net, net * pigment.net[3] * (1 + scaleTone));
      return mixChannels(netted, pigment.shade, shade);
    };

    const patternPoint = lerpPoint([x, y], scale.center, PATTERN.scaleSnap * scaleWeight);
    const color = markings.reduce(
      (below, { getCoverage, pigment }) =>
        mixChannels(below, shadePigment(pigment), getCoverage(patternPoint)),
      shadePigment(ground),
    );
    const sheen =
      Math.exp(-(((lateral - LIGHT.sheenOffset) / LIGHT.sheenWidth) ** 2)) *
      (halfWidths[column] / BODY_HALF_WIDTH);
    const [red, green, blue] = mixChannels(
      color,
      SHEEN_COLOR,
      variety.luster * sheen * (1 + scaleTone) * (1 - net / 2),
    );
    return [red, green, blue, smoothstep(TAIL_FADE.endX, TAIL_FADE.startX, x)];
  });
}
