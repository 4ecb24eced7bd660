import type { Canvas, Image, Shader } from 'canvaskit-wasm';

import { getCanvasKit } from './canvasKit';
import { type HexColor, replaceAlpha } from './color';
import { createShader, type Fill, strokeLine, withClip, withPaint, withPath } from './drawing';
import type { Polyline } from './geometry';
import { computeImage } from './image';
import { createNoise } from './noise';
import { createRandom, type Random } from './random';

/** What every paint function receives. The canvas is scaled to points. */
export interface PaintContext {
  canvas: Canvas;
  random: Random;
}

export interface WatercolorStyle {
  fill: Fill;
  /** The pigment that pools inside the edge and draws the outline. Omit for a borderless wash. */
  edgeColor?: HexColor;
  edgeWidth?: number;
  edgeOpacity?: number;
  outlineWidth?: number;
  outlineOpacity?: number;
  /** Strength of the mottling in [0, 1]. */
  texture?: number;
  /** Feature size of the mottling in canvas units. */
  textureSize?: number;
  opacity?: number;
}

const DEFAULT_TEXTURE = 0.55;
const DEFAULT_TEXTURE_SIZE = 16;
const NOISE_TILE_PIXELS = 512;
const NOISE_TILE_FEATURES = 8;
const NOISE_FEATURE_PIXELS = NOISE_TILE_PIXELS / NOISE_TILE_FEATURES;
const NOISE_OCTAVES = 6;
const NOISE_CONTRAST = 0.42;

let noiseTile: Image | undefined;

function computeNoiseTile(): Image {
  const noise = createNoise(createRandom('pigment'), NOISE_OCTAVES, NOISE_TILE_FEATURES);
  return computeImage(NOISE_TILE_PIXELS, NOISE_TILE_PIXELS, (x, y) => {
    const level = 0.5 + NOISE_CONTRAST * noise(x / NOISE_FEATURE_PIXELS, y / NOISE_FEATURE_PIXELS);
    return [level, level, level, 1];
  });
}

function createTileShader(tile: Image, scale: number, offset: number): Shader {
  const { FilterMode, MipmapMode, TileMode } = getCanvasKit();
  const matrix = [scale, 0, offset, 0, scale, offset, 0, 0, 1];
  return tile.makeShaderOptions(
    TileMode.Repeat,
    TileMode.Repeat,
    FilterMode.Linear,
    MipmapMode.None,
    matrix,
  );
}

/** Returns the blend of two shaders and deletes both. */
function blendShaders(mode: 'SoftLight' | 'DstIn', base: Shader, top: Shader): Shader {
  const kit = getCanvasKit();
  const shader = kit.Shader.MakeBlend(kit.BlendMode[mode], base, top);
  base.delete();
  top.delete();
  return shader;
}

function createPigmentShader(random: Random, style: WatercolorStyle): Shader {
  const { fill, texture = DEFAULT_TEXTURE, textureSize = DEFAULT_TEXTURE_SIZE } = style;
  noiseTile ??= computeNoiseTile();
  const offset = random.between(0, textureSize * NOISE_TILE_FEATURES);
  const noise = createTileShader(noiseTile, textureSize / NOISE_FEATURE_PIXELS, offset);
  const faintNoise = blendShaders('DstIn', noise, createShader(replaceAlpha('#000000', texture)));
  return blendShaders('SoftLight', createShader(fill), faintNoise);
}

/** Paints a mottled wash with pooled edges. `style.fill` must be opaque; use `style.opacity`. */
export function fillWatercolor(
  { canvas, random }: PaintContext,
  outline: Polyline,
  style: WatercolorStyle,
): void {
  const { edgeColor, edgeWidth = 2, edgeOpacity = 0.4, opacity = 1 } = style;
  const { outlineWidth = 0.4, outlineOpacity = 0.45 } = style;
  withPaint(createPigmentShader(random, style), { opacity }, (paint) =>
    withPath(outline, (path) => canvas.drawPath(path, paint)),
  );
  if (!edgeColor) return;
  const border = [...outline, outline[0]];
  if (edgeWidth > 0) {
    withClip(canvas, outline, () =>
      strokeLine(canvas, border, edgeWidth, edgeColor, {
        blur: edgeWidth / 2,
        opacity: edgeOpacity * opacity,
      }),
    );
  }
  if (outlineWidth > 0) {
    strokeLine(canvas, border, outlineWidth, edgeColor, { opacity: outlineOpacity * opacity });
  }
}
