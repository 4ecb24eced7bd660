import type { SkImage } from '@shopify/react-native-skia';

import type { SceneRect } from '../types';
import { drawPond } from '../worklets/drawing/drawPond';
import type { PondRenderer } from '../worklets/drawing/types';
import type { PondScene } from '../worklets/simulation/types';

/** Draws the `crop` of `scene`, given in points, on a CPU surface. The caller disposes of the image. */
export function rasterizeScene(
  scene: PondScene,
  renderer: PondRenderer,
  pixelsPerPoint: number,
  crop: SceneRect = { x: 0, y: 0, width: scene.settings.width, height: scene.settings.height },
): SkImage {
  const width = Math.round(crop.width * pixelsPerPoint);
  const height = Math.round(crop.height * pixelsPerPoint);
  const surface = renderer.skia.Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot create a surface of ${width} x ${height} pixels.`);
  try {
    const canvas = surface.getCanvas();
    canvas.scale(pixelsPerPoint, pixelsPerPoint);
    canvas.translate(-crop.x, -crop.y);
    drawPond(canvas, scene, renderer);
    surface.flush();
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
