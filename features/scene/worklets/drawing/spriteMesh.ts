'worklet';

import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import type { Point } from '../math';
import { SPRITE_FRAMES, type SpriteName } from '../sprites';
import type { PondRenderer, SpriteMesh } from './types';

/** A grid line is a fraction of the sprite's width or height. */
interface MeshGrid {
  columns: number[];
  rows: number[];
}

function createSpriteMesh(sprite: SpriteName, grid: MeshGrid): SpriteMesh {
  const frame = SPRITE_FRAMES[sprite];
  const rowCount = grid.rows.length;
  const textureCoordinates: Point[] = [];
  const indices: number[] = [];
  grid.columns.forEach((column, columnIndex) => {
    grid.rows.forEach((row, rowIndex) => {
      const index = textureCoordinates.length;
      textureCoordinates.push({
        x: frame.x + column * frame.width,
        y: frame.y + row * frame.height,
      });
      if (columnIndex === 0 || rowIndex === 0) return;
      const left = index - rowCount;
      indices.push(left - 1, left, index, left - 1, index, index - 1);
    });
  });
  return { textureCoordinates, indices, positions: textureCoordinates.map(() => ({ x: 0, y: 0 })) };
}

/** The cached mesh of `sprite`. Its vertices are listed column by column, each from the top. */
export function getSpriteMesh(
  renderer: PondRenderer,
  sprite: SpriteName,
  grid: MeshGrid,
): SpriteMesh {
  const mesh = renderer.meshes[sprite] ?? createSpriteMesh(sprite, grid);
  renderer.meshes[sprite] = mesh;
  return mesh;
}

/** `count` equal intervals from `start` to `end`, as `count + 1` grid lines. */
export function divideEvenly(start: number, end: number, count: number): number[] {
  return Array.from({ length: count + 1 }, (_, index) => start + ((end - start) * index) / count);
}

export function drawSpriteMesh(
  canvas: SkCanvas,
  renderer: PondRenderer,
  mesh: SpriteMesh,
  paint: SkPaint,
  opacity: number,
): void {
  const { Skia, BlendMode, VertexMode } = renderer.skia;
  const { positions, textureCoordinates, indices } = mesh;
  const vertices = Skia.MakeVertices(
    VertexMode.Triangles,
    positions,
    textureCoordinates,
    undefined,
    indices,
  );
  paint.setAlphaf(opacity);
  canvas.drawVertices(vertices, BlendMode.SrcOver, paint);
  vertices.dispose();
}
