'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { getWaterColor } from '../light';
import { lerp, smoothstep } from '../math';
import { listPresentKoi, SPINE_SEGMENT_COUNT } from '../simulation/koi';
import { getPresence } from '../simulation/presence';
import { listRefractingRipples } from '../simulation/ripples';
import type { Koi, PondScene } from '../simulation/types';
import { SPRITE_FRAMES } from '../sprites';
import { getDepthScale, poseSpine, type SpineJoint } from './koiSpine';
import { setColorMatrix } from './renderer';
import { SHADOW_OFFSET, SHADOW_STYLES } from './shadows';
import { divideEvenly, drawSpriteMesh, getSpriteMesh } from './spriteMesh';
import type { PondRenderer } from './types';

interface PosedKoi {
  koi: Koi;
  joints: SpineJoint[];
  presence: number;
}

/** The inner rows run along the flanks, so the outer rows move the fins and not the body. */
const BODY_GRID = { columns: divideEvenly(0, 1, SPINE_SEGMENT_COUNT), rows: [0, 0.3, 0.7, 1] };
/** A blurred shadow needs only every second joint. */
const JOINTS_PER_SHADOW_COLUMN = 2;
const SHADOW_GRID = {
  columns: divideEvenly(0, 1, SPINE_SEGMENT_COUNT / JOINTS_PER_SHADOW_COLUMN),
  rows: [0, 1],
};
/** How much each joint's outer vertices follow the pectoral fin stroke. */
const FIN_WEIGHTS = [0, 0.4, 0.9, 1, 1, 1, 0.8, 0.6, 0.4, 0.2, 0, 0, 0, 0, 0];
const FIN = { strokeRate: 1.3, strokeSweep: 4, foldSpeed: 110, foldSweep: 7, foldNarrowing: 0.22 };
const WATER_TINT_AT_BED = 0.62;
const SHADOW_HEIGHT_AT_BED = 0.3;

function drawShadow(canvas: SkCanvas, renderer: PondRenderer, posed: PosedKoi): void {
  const { koi, joints } = posed;
  const frame = SPRITE_FRAMES[koi.shadowSprite];
  const mesh = getSpriteMesh(renderer, koi.shadowSprite, SHADOW_GRID);
  const unitsPerPixel = (koi.scale * getDepthScale(koi)) / frame.pixelsPerPoint;
  const halfWidth = (frame.height / 2) * unitsPerPixel;
  const height = lerp(1, SHADOW_HEIGHT_AT_BED, koi.depth);
  const lastColumn = SHADOW_GRID.columns.length - 1;
  for (let column = 0; column <= lastColumn; column++) {
    const { x, y, forwardX, forwardY } = joints[column * JOINTS_PER_SHADOW_COLUMN];
    // The blur pads the sprite at both ends, which spreads the columns past the joints.
    const padding = frame.anchorX * unitsPerPixel * (1 - (2 * column) / lastColumn);
    const centerX = x + forwardX * padding + SHADOW_OFFSET.x * height;
    const centerY = y + forwardY * padding + SHADOW_OFFSET.y * height;
    for (let row = 0; row < 2; row++) {
      const position = mesh.positions[2 * column + row];
      const across = row === 0 ? halfWidth : -halfWidth;
      position.x = centerX - forwardY * across;
      position.y = centerY + forwardX * across;
    }
  }
  const opacity = SHADOW_STYLES.bed.opacity * posed.presence;
  drawSpriteMesh(canvas, renderer, mesh, renderer.paints.plainMesh, opacity);
}

/** The koi's light, faded toward the color of the water by `tint`. */
function createDepthMatrix(koiMatrix: number[], waterColor: number[], tint: number): number[] {
  const matrix = koiMatrix.slice();
  for (let channel = 0; channel < 3; channel++) {
    for (let column = 0; column < 5; column++) matrix[5 * channel + column] *= 1 - tint;
    matrix[5 * channel + 4] += waterColor[channel] * tint;
  }
  return matrix;
}

function drawBody(canvas: SkCanvas, renderer: PondRenderer, posed: PosedKoi): void {
  const { koi, joints } = posed;
  const frame = SPRITE_FRAMES[koi.sprite];
  const mesh = getSpriteMesh(renderer, koi.sprite, BODY_GRID);
  const width = (frame.height / frame.pixelsPerPoint) * koi.scale * getDepthScale(koi);
  const fold = smoothstep(0, FIN.foldSpeed, koi.speed);
  const stroke = Math.sin(koi.wavePhase * FIN.strokeRate) * FIN.strokeSweep * (1 - fold);
  const finSweep = (fold * FIN.foldSweep + stroke) * koi.scale;
  const { rows } = BODY_GRID;
  let vertexIndex = 0;
  for (let column = 0; column < joints.length; column++) {
    const { x, y, forwardX, forwardY } = joints[column];
    for (let row = 0; row < rows.length; row++) {
      const finWeight = row === 0 || row === rows.length - 1 ? FIN_WEIGHTS[column] : 0;
      const across = (0.5 - rows[row]) * width * (1 - finWeight * fold * FIN.foldNarrowing);
      const along = -finWeight * finSweep;
      const position = mesh.positions[vertexIndex++];
      position.x = x + forwardX * along - forwardY * across;
      position.y = y + forwardY * along + forwardX * across;
    }
  }
  drawSpriteMesh(canvas, renderer, mesh, renderer.paints.koiMesh, posed.presence);
}

export function drawKoi(canvas: SkCanvas, scene: PondScene, renderer: PondRenderer): void {
  const ripples = listRefractingRipples(scene);
  const school = listPresentKoi(scene)
    .sort((first, second) => second.depth - first.depth)
    .map((koi) => ({
      koi,
      joints: poseSpine(koi, ripples),
      presence: getPresence(scene, koi.collectibleId),
    }));
  for (const posed of school) drawShadow(canvas, renderer, posed);

  const waterColor = getWaterColor(scene.lighting);
  for (const posed of school) {
    // A newly placed koi rises out of the deep.
    const tint = lerp(1, posed.koi.depth * WATER_TINT_AT_BED, posed.presence);
    const matrix = createDepthMatrix(scene.lighting.koiMatrix, waterColor, tint);
    setColorMatrix(renderer.skia, renderer.paints.koiMesh, matrix);
    drawBody(canvas, renderer, posed);
  }
}
