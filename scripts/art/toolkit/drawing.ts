import type { BlendModeEnumValues, Canvas, Paint, Path, Shader } from 'canvaskit-wasm';

import { getCanvasKit } from './canvasKit';
import { type HexColor, parseColor } from './color';
import { getScaleFactors, type Point, type Polyline, type Transform } from './geometry';

interface Gradient {
  colors: readonly HexColor[];
  /** Positions in [0, 1]. Colors are evenly spaced without them. */
  stops?: number[];
}

export type Fill =
  | HexColor
  | (Gradient & { from: Point; to: Point })
  | (Gradient & { center: Point; radius: number });

export interface PaintOptions {
  opacity?: number;
  /** Gaussian sigma in canvas units. */
  blur?: number;
  blendMode?: Exclude<keyof BlendModeEnumValues, 'values'>;
}

export interface DropShadow {
  offset: Point;
  blur: number;
  color: HexColor;
}

function createSkiaColor(color: HexColor): Float32Array {
  return Float32Array.from(parseColor(color));
}

export function createShader(fill: Fill): Shader {
  const { ColorSpace, Shader: Shaders, TileMode } = getCanvasKit();
  if (typeof fill === 'string') return Shaders.MakeColor(createSkiaColor(fill), ColorSpace.SRGB);
  const colors = fill.colors.map(createSkiaColor);
  const stops = fill.stops ?? null;
  return 'center' in fill
    ? Shaders.MakeRadialGradient([...fill.center], fill.radius, colors, stops, TileMode.Clamp)
    : Shaders.MakeLinearGradient([...fill.from], [...fill.to], colors, stops, TileMode.Clamp);
}

/** Calls `draw` with a temporary paint, then deletes the paint and `shader`. */
export function withPaint(
  shader: Shader,
  options: PaintOptions,
  draw: (paint: Paint) => void,
): void {
  const kit = getCanvasKit();
  const paint = new kit.Paint();
  const blur = options.blur
    ? kit.MaskFilter.MakeBlur(kit.BlurStyle.Normal, options.blur, true)
    : null;
  paint.setAntiAlias(true);
  paint.setShader(shader);
  paint.setAlphaf(options.opacity ?? 1);
  paint.setBlendMode(kit.BlendMode[options.blendMode ?? 'SrcOver']);
  paint.setMaskFilter(blur);
  draw(paint);
  [paint, shader, blur].forEach((resource) => resource?.delete());
}

/** Calls `draw` with a temporary open path through `points`, then deletes the path. */
export function withPath(points: Polyline, draw: (path: Path) => void): void {
  const builder = new (getCanvasKit().PathBuilder)();
  builder.addPolygon(points.flat(), false);
  const path = builder.detachAndDelete();
  draw(path);
  path.delete();
}

export function fillShape(
  canvas: Canvas,
  outline: Polyline,
  fill: Fill,
  options: PaintOptions = {},
): void {
  withPaint(createShader(fill), options, (paint) =>
    withPath(outline, (path) => canvas.drawPath(path, paint)),
  );
}

export function fillCircle(
  canvas: Canvas,
  center: Point,
  radius: number,
  fill: Fill,
  options: PaintOptions = {},
): void {
  withPaint(createShader(fill), options, (paint) => canvas.drawCircle(...center, radius, paint));
}

/** Fills the current clip. */
export function fillCanvas(canvas: Canvas, fill: Fill, options: PaintOptions = {}): void {
  withPaint(createShader(fill), options, (paint) => canvas.drawPaint(paint));
}

export function strokeLine(
  canvas: Canvas,
  line: Polyline,
  width: number,
  fill: Fill,
  options: PaintOptions = {},
): void {
  const { PaintStyle, StrokeCap, StrokeJoin } = getCanvasKit();
  withPaint(createShader(fill), options, (paint) => {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(width);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    withPath(line, (path) => canvas.drawPath(path, paint));
  });
}

export function withClip(canvas: Canvas, outline: Polyline, draw: () => void): void {
  canvas.save();
  withPath(outline, (path) => canvas.clipPath(path, getCanvasKit().ClipOp.Intersect, true));
  draw();
  canvas.restore();
}

export function withTransform(canvas: Canvas, transform: Transform, draw: () => void): void {
  canvas.save();
  canvas.translate(...(transform.position ?? [0, 0]));
  canvas.rotate(((transform.rotation ?? 0) * 180) / Math.PI, 0, 0);
  canvas.scale(...getScaleFactors(transform.scale));
  draw();
  canvas.restore();
}

/** Composites what `draw` paints as one group. The cost grows with the area of the clip. */
export function withLayer(
  canvas: Canvas,
  options: PaintOptions & { shadow?: DropShadow },
  draw: () => void,
): void {
  const { BlendMode, ImageFilter, Paint: LayerPaint, TileMode } = getCanvasKit();
  const { blur, shadow } = options;
  const blurFilter = blur ? ImageFilter.MakeBlur(blur, blur, TileMode.Decal, null) : null;
  const shadowFilter =
    shadow &&
    ImageFilter.MakeDropShadow(
      ...shadow.offset,
      shadow.blur,
      shadow.blur,
      createSkiaColor(shadow.color),
      blurFilter,
    );
  const paint = new LayerPaint();
  paint.setAlphaf(options.opacity ?? 1);
  paint.setBlendMode(BlendMode[options.blendMode ?? 'SrcOver']);
  paint.setImageFilter(shadowFilter ?? blurFilter);
  canvas.saveLayer(paint);
  draw();
  canvas.restore();
  [paint, blurFilter, shadowFilter].forEach((resource) => resource?.delete());
}
