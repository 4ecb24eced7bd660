import type { SkCanvas, SkImage, SkSize } from '@shopify/react-native-skia';

import type { SceneRect } from '../types';
import { drawPond } from '../worklets/drawing/drawPond';
import type { PondRenderer, SkiaBindings } from '../worklets/drawing/types';
import type { PondScene } from '../worklets/simulation/types';

function drawOnCpuSurface(
  skia: SkiaBindings,
  size: SkSize,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const width = Math.round(size.width);
  const height = Math.round(size.height);
  const surface = skia.Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot create a surface of ${width} x ${height} pixels.`);
  try {
    draw(surface.getCanvas());
    surface.flush();
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Draws the `crop` of `scene`, given in points, on a CPU surface. The caller disposes of the image. */
export function rasterizeScene(
  scene: PondScene,
  renderer: PondRenderer,
  pixelsPerPoint: number,
  crop: SceneRect = { x: 0, y: 0, width: scene.settings.width, height: scene.settings.height },
): SkImage {
  const size = { width: crop.width * pixelsPerPoint, height: crop.height * pixelsPerPoint };
  return drawOnCpuSurface(renderer.skia, size, (canvas) => {
    canvas.scale(pixelsPerPoint, pixelsPerPoint);
    canvas.translate(-crop.x, -crop.y);
    drawPond(canvas, scene, renderer);
  });
}

/** Draws at twice the size and halves the result, because small sprites alias on the CPU. */
export function supersampleScene(
  scene: PondScene,
  renderer: PondRenderer,
  pixelsPerPoint: number,
): SkImage {
  const { skia } = renderer;
  const largeImage = rasterizeScene(scene, renderer, 2 * pixelsPerPoint);
  try {
    const size = { width: largeImage.width() / 2, height: largeImage.height() / 2 };
    return drawOnCpuSurface(skia, size, (canvas) => {
      canvas.scale(0.5, 0.5);
      canvas.drawImageOptions(largeImage, 0, 0, skia.FilterMode.Linear, skia.MipmapMode.None);
    });
  } finally {
    largeImage.dispose();
  }
}
