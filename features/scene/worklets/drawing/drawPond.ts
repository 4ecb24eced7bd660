'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { addDucks, addDuckShadows, drawWakes } from './drawDucks';
import { drawKoi } from './drawKoi';
import { addNightLights, addReflections, drawMoon } from './drawLights';
import {
  addBanks,
  addBaskingStone,
  addFloatingPlants,
  addLeafShadows,
  addRootedPlants,
  addRootedPlantShadows,
} from './drawPlants';
import { addDragonflies, addFrog, addTurtle } from './drawResidents';
import { addFallenLeaves, addPellets, addRippleRings } from './drawSurface';
import { drawWater } from './drawWater';
import { applyLighting } from './renderer';
import { flushSprites } from './spriteBatch';
import type { PondRenderer } from './types';
import type { PondScene } from '../simulation/types';

function drawUnderwater(canvas: SkCanvas, scene: PondScene, renderer: PondRenderer): void {
  const { batch, paints } = renderer;
  drawWater(canvas, scene, renderer);
  addLeafShadows(batch, scene);
  addDuckShadows(batch, scene);
  flushSprites(canvas, batch, paints.plain);
  drawMoon(canvas, scene, renderer);
  drawKoi(canvas, scene, renderer);
}

function drawWaterSurface(canvas: SkCanvas, scene: PondScene, renderer: PondRenderer): void {
  const { batch, paints } = renderer;
  addReflections(batch, scene);
  flushSprites(canvas, batch, paints.glow);
  drawWakes(canvas, scene, renderer);
  addRippleRings(batch, scene);
  addPellets(batch, scene);
  flushSprites(canvas, batch, paints.creature);

  addFallenLeaves(batch, scene, false);
  addBaskingStone(batch, scene);
  addTurtle(batch, scene);
  addFloatingPlants(batch, scene);
  flushSprites(canvas, batch, paints.land);
  addDucks(batch, scene);
  addFrog(batch, scene);
  flushSprites(canvas, batch, paints.creature);
}

function drawAboveWater(canvas: SkCanvas, scene: PondScene, renderer: PondRenderer): void {
  const { batch, paints } = renderer;
  addBanks(batch, scene);
  flushSprites(canvas, batch, paints.land);
  addRootedPlantShadows(batch, scene);
  flushSprites(canvas, batch, paints.plain);
  addFallenLeaves(batch, scene, true);
  addRootedPlants(batch, scene);
  flushSprites(canvas, batch, paints.land);
  addDragonflies(batch, scene);
  flushSprites(canvas, batch, paints.creature);
  addNightLights(batch, scene);
  flushSprites(canvas, batch, paints.plain);
}

/** Draws one frame in points. The live pond, the stills, the tests and the benchmark all use it. */
export function drawPond(canvas: SkCanvas, scene: PondScene, renderer: PondRenderer): void {
  applyLighting(renderer, scene.lighting);
  canvas.save();
  canvas.scale(scene.layout.pointsPerUnit, scene.layout.pointsPerUnit);
  drawUnderwater(canvas, scene, renderer);
  drawWaterSurface(canvas, scene, renderer);
  drawAboveWater(canvas, scene, renderer);
  canvas.restore();
}
