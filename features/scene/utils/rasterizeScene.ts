import type { SkImage } from '@shopify/react-native-skia';

import { drawPond } from '../worklets/drawing/drawPond';
import type { PondRenderer } from '../worklets/drawing/types';
import type { PondScene } from '../worklets/simulation/types';

/** Draws `scene` on a CPU surface. The caller disposes of the image. */
export function rasterizeScene(
  scene: PondScene,
  renderer: PondRenderer,
  pixelsPerPoint: number,
): SkImage {
  const width = Math.round(scene.settings.width * pixelsPerPoint);
  const height = Math.round(scene.settings.height * pixelsPerPoint);
  const surface = renderer.skia.Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot create a surface of ${width} x ${height} pixels.`);
  try {
    const canvas = surface.getCanvas();
    canvas.scale(pixelsPerPoint, pixelsPerPoint);
    drawPond(canvas, scene, renderer);
    surface.flush();
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
