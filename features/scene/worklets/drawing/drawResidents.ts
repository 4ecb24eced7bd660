'worklet';

import { lerp, offsetPoint, smoothstep } from '../math';
import { getPresence, getVisitorPresence } from '../simulation/presence';
import type { PondScene } from '../simulation/types';
import { SPRITE_FRAMES } from '../sprites';
import { addShadow, SHADOW_STYLES } from './shadows';
import { addSprite } from './spriteBatch';
import type { SpriteBatch } from './types';

const TURTLE = { scale: 0.8, submergedTint: [0.74, 0.94, 0.96], strokeAngle: 0.55 };
/** Each flipper's root, as an angle and distance from the shell's center, and its direction. */
const FLIPPERS = [
  { rootAngle: 1, rootDistance: 15, angle: 1.2, phase: 0 },
  { rootAngle: -1, rootDistance: 15, angle: -1.2, phase: Math.PI },
  { rootAngle: 2.45, rootDistance: 16, angle: 2.3, phase: Math.PI },
  { rootAngle: -2.45, rootDistance: 16, angle: -2.3, phase: 0 },
];
const FROG = {
  scale: 0.92,
  crouchScale: 0.86,
  crouchStartProgress: 0.4,
  peakScale: 1.25,
  peakLift: 16,
  peakShadowHeight: 1.3,
  breathRate: 2.6,
  breathScale: 0.015,
};
const DRAGONFLY = {
  flyingScale: 0.92,
  perchedScale: 0.76,
  shadowHeight: 1.5,
  hoverRate: 2.3,
  hoverDistance: 2.5,
  wingRate: 37,
  wingAngle: 0.16,
  wingOpacity: 0.6,
};

export function addTurtle(batch: SpriteBatch, scene: PondScene): void {
  const { x, y, heading, submersion, strokePhase } = scene.turtle;
  const opacity = getPresence(scene, 'pondTurtle');
  if (opacity === 0) return;
  const tint = TURTLE.submergedTint.map((channel) => lerp(1, channel, submersion));
  const pose = { x, y, rotation: heading, scale: TURTLE.scale, opacity, tint };
  const shadowHeight = lerp(SHADOW_STYLES.contact.height, SHADOW_STYLES.bed.height, submersion);
  addShadow(batch, SPRITE_FRAMES.turtleShadow, pose, {
    ...SHADOW_STYLES.bed,
    height: shadowHeight,
  });
  for (const flipper of FLIPPERS) {
    const root = offsetPoint(pose, heading + flipper.rootAngle, flipper.rootDistance * pose.scale);
    const stroke = Math.sin(strokePhase + flipper.phase) * TURTLE.strokeAngle;
    const rotation = heading + flipper.angle + stroke;
    addSprite(batch, SPRITE_FRAMES.turtleFlipper, {
      x: root.x,
      y: root.y,
      rotation,
      scale: pose.scale,
      opacity,
      tint,
    });
  }
  addSprite(batch, SPRITE_FRAMES.turtle, pose);
}

export function addFrog(batch: SpriteBatch, scene: PondScene): void {
  const { x, y, heading, activity, progress } = scene.frog;
  const pose = { x, y, rotation: heading, scale: FROG.scale, opacity: 1 };
  if (activity !== 'jumping') {
    const breath = Math.sin(scene.timeSeconds * FROG.breathRate) * FROG.breathScale;
    pose.scale *= lerp(
      1 + breath,
      FROG.crouchScale,
      smoothstep(FROG.crouchStartProgress, 1, progress),
    );
    addShadow(batch, SPRITE_FRAMES.frogSittingShadow, pose, SHADOW_STYLES.contact);
    addSprite(batch, SPRITE_FRAMES.frogSitting, pose);
    return;
  }
  const height = 4 * progress * (1 - progress);
  const shadowHeight = lerp(SHADOW_STYLES.contact.height, FROG.peakShadowHeight, height);
  const shadowStyle = { ...SHADOW_STYLES.contact, height: shadowHeight };
  addShadow(batch, SPRITE_FRAMES.frogJumpingShadow, pose, shadowStyle);
  pose.y -= height * FROG.peakLift;
  pose.scale *= lerp(1, FROG.peakScale, height);
  addSprite(batch, SPRITE_FRAMES.frogJumping, pose);
}

export function addDragonflies(batch: SpriteBatch, scene: PondScene): void {
  const opacity = getVisitorPresence(scene, 'dragonflies');
  if (opacity === 0) return;
  scene.dragonflies.forEach(({ x, y, sprite, heading, altitude }, index) => {
    const hoverPhase = scene.timeSeconds * DRAGONFLY.hoverRate + index * Math.PI;
    const hoverDistance = altitude * DRAGONFLY.hoverDistance;
    const pose = {
      x: x + Math.cos(hoverPhase) * hoverDistance,
      y: y + Math.sin(hoverPhase) * hoverDistance,
      rotation: heading,
      scale: lerp(DRAGONFLY.perchedScale, DRAGONFLY.flyingScale, altitude),
      opacity,
    };
    const shadowHeight = lerp(SHADOW_STYLES.contact.height, DRAGONFLY.shadowHeight, altitude);
    const shadowStyle = { ...SHADOW_STYLES.contact, height: shadowHeight };
    addShadow(batch, SPRITE_FRAMES.dragonflyBlueShadow, pose, shadowStyle);

    // Two translucent copies of the wings, out of phase, simulate motion blur.
    const beat = Math.sin(scene.timeSeconds * DRAGONFLY.wingRate) * DRAGONFLY.wingAngle * altitude;
    for (const rotation of [heading - beat, heading + beat]) {
      addSprite(batch, SPRITE_FRAMES.dragonflyWings, {
        ...pose,
        rotation,
        opacity: opacity * DRAGONFLY.wingOpacity,
      });
    }
    addSprite(batch, SPRITE_FRAMES[sprite], pose);
  });
}
