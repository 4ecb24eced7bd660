'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { getWaterColor } from '../light';
import { lerp, smoothstep } from '../math';
import { listPresentKoi, SPINE_SEGMENT_COUNT } from '../simulation/koi';
import { getPresence } from '../simulation/presence';
import { listRefractingRipples } from '../simulation/ripples';
import type { Koi, PondScene } from '../simulation/types';
import { SPRITE_FRAMES } from '../sprites';
import { getDepthScale, poseSpine, smoothJoint, type SpineJoint } from './koiSpine';
import { setColorMatrix } from './renderer';
import { SHADOW_OFFSET, SHADOW_STYLES } from './shadows';
import { divideEvenly, drawSpriteMesh, getSpriteMesh } from './spriteMesh';
import type { PondRenderer, SpriteMesh } from './types';

interface PosedKoi {
  koi: Koi;
  joints: SpineJoint[];
  presence: number;
}

/** From the spine to a flank, as a fraction of the sprite's height. */
const FLANK_FRACTION = 0.2;
/** The inner rows run along the flanks, so the outer rows move the fins and not the body. */
const BODY_GRID = {
  columns: divideEvenly(0, 1, SPINE_SEGMENT_COUNT),
  rows: [0, 0.5 - FLANK_FRACTION, 0.5 + FLANK_FRACTION, 1],
};
/** A blurred shadow needs only every second joint. */
const JOINTS_PER_SHADOW_COLUMN = 2;
const SHADOW_GRID = {
  columns: divideEvenly(0, 1, SPINE_SEGMENT_COUNT / JOINTS_PER_SHADOW_COLUMN),
  rows: [0, 1],
};
/** How much each joint's outer vertices follow the pectoral fin stroke. */
const FIN_WEIGHTS = [0, 0.4, 0.9, 1, 1, 1, 0.8, 0.6, 0.4, 0.2, 0, 0, 0, 0, 0];
const FIN = { strokeRate: 1.3, strokeSweep: 4, foldSpeed: 110, foldSweep: 7, foldNarrowing: 0.22 };
const WATER_TINT_AT_BED = 0.48;
const SHADOW_HEIGHT_AT_BED = 0.3;
/** The red, green and blue rows of a color matrix. */
const COLOR_ROWS_LENGTH = 15;

/** Puts two vertices `halfWidth` to the right and left of a point `setback` behind `joint`. */
function placeVertexPair(
  mesh: SpriteMesh,
  rightIndex: number,
  leftIndex: number,
  { x, y, forwardX, forwardY }: SpineJoint,
  halfWidth: number,
  setback: number,
): void {
  const centerX = x - forwardX * setback;
  const centerY = y - forwardY * setback;
  const right = mesh.positions[rightIndex];
  const left = mesh.positions[leftIndex];
  right.x = centerX - forwardY * halfWidth;
  right.y = centerY + forwardX * halfWidth;
  left.x = centerX + forwardY * halfWidth;
  left.y = centerY - forwardX * halfWidth;
}

function drawShadow(canvas: SkCanvas, renderer: PondRenderer, posed: PosedKoi): void {
  const { koi, joints } = posed;
  const frame = SPRITE_FRAMES[koi.shadowSprite];
  const mesh = getSpriteMesh(renderer, koi.shadowSprite, SHADOW_GRID);
  const unitsPerPixel = (koi.scale * getDepthScale(koi)) / frame.pixelsPerPoint;
  const halfWidth = (frame.height / 2) * unitsPerPixel;
  const height = lerp(1, SHADOW_HEIGHT_AT_BED, koi.depth);
  const lastColumn = SHADOW_GRID.columns.length - 1;
  for (let column = 0; column <= lastColumn; column++) {
    // The blur pads the sprite at both ends, which spreads the columns past the joints.
    const setback = frame.anchorX * unitsPerPixel * ((2 * column) / lastColumn - 1);
    const joint = smoothJoint(joints, column * JOINTS_PER_SHADOW_COLUMN);
    placeVertexPair(mesh, 2 * column, 2 * column + 1, joint, halfWidth, setback);
  }
  const opacity = SHADOW_STYLES.bed.opacity * posed.presence;
  canvas.save();
  canvas.translate(SHADOW_OFFSET.x * height, SHADOW_OFFSET.y * height);
  drawSpriteMesh(canvas, renderer, mesh, renderer.paints.plainMesh, opacity);
  canvas.restore();
}

/** The koi's light, faded toward the color of the water by `tint`. */
function createDepthMatrix(koiMatrix: number[], waterColor: number[], tint: number): number[] {
  const clarity = 1 - tint;
  const matrix = koiMatrix.slice();
  for (let index = 0; index < COLOR_ROWS_LENGTH; index++) matrix[index] *= clarity;
  for (let channel = 0; channel < 3; channel++)
    matrix[5 * channel + 4] += waterColor[channel] * tint;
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
  const finNarrowing = fold * FIN.foldNarrowing;
  const flank = FLANK_FRACTION * width;
  for (let column = 0; column < joints.length; column++) {
    const joint = joints[column];
    const finWeight = FIN_WEIGHTS[column];
    const firstVertex = 4 * column;
    const finTip = (width / 2) * (1 - finWeight * finNarrowing);
    placeVertexPair(mesh, firstVertex, firstVertex + 3, joint, finTip, finWeight * finSweep);
    placeVertexPair(mesh, firstVertex + 1, firstVertex + 2, joint, flank, 0);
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
    // A newly placed koi fades in from the color of the water.
    const tint = lerp(1, posed.koi.depth * WATER_TINT_AT_BED, posed.presence);
    const matrix = createDepthMatrix(scene.lighting.koiMatrix, waterColor, tint);
    setColorMatrix(renderer.skia, renderer.paints.koiMesh, matrix);
    drawBody(canvas, renderer, posed);
  }
}
