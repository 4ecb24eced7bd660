'worklet';

import type { CollectibleId, SceneCircle, SceneSettings } from '../../types';
import type { Anchor, AnchorName, PondLayout } from '../layout/pondLayout';
import type { Lighting } from '../light';
import type { Point } from '../math';
import type { RandomState } from '../random';
import type { SpriteName } from '../sprites';

// Lengths are scene units, angles are radians clockwise from +x, and speeds are per second.

export interface Spring {
  value: number;
  velocity: number;
}

export interface Swimmer extends Point {
  /** Not wrapped, so the difference of two headings needs no normalization. */
  heading: number;
  turnRate: number;
  speed: number;
  waypoint: Point;
  waypointSeconds: number;
}

/** Its position is that of its mouth. */
export interface Koi extends Swimmer {
  sprite: SpriteName;
  shadowSprite: SpriteName;
  collectibleId: CollectibleId | null;
  scale: number;
  length: number;
  /** The middle of the body, which other koi keep away from. */
  center: Point;
  /** The direction of each spine segment from head to tail, without the swimming wave. */
  segmentAngles: number[];
  wavePhase: number;
  /** 0 while gliding, 1 while pushing. */
  effort: number;
  strokePhase: number;
  /** 0 at the surface, 1 on the bed. */
  depth: number;
  /** Low for the bright varieties, whose colors deep water would dull. */
  maxDepth: number;
  /** The target depth, as a fraction of `maxDepth`. */
  cruisingDepth: number;
  startledSeconds: number;
}

export interface Duck extends Swimmer {
  species: 'duck' | 'mandarinDuck';
  restSeconds: number;
  headAngle: number;
  wakeAngles: number[];
  /** The time until its next ripple. */
  rippleSeconds: number;
}

export interface Duckling extends Point {
  heading: number;
}

export interface Turtle extends Swimmer {
  activity: 'swimming' | 'returning' | 'basking';
  activitySeconds: number;
  /** 0 on the stone, 1 in the water. */
  submersion: number;
  strokePhase: number;
}

export interface Frog extends Point {
  activity: 'sitting' | 'crouching' | 'jumping';
  activitySeconds: number;
  heading: number;
  leafIndex: number;
  targetLeafIndex: number;
  /** From 0 to 1 through a crouch or a jump. */
  progress: number;
}

export interface Dragonfly extends Point {
  sprite: SpriteName;
  heading: number;
  destination: Point;
  /** The leaf that it rests on or flies to. */
  leafIndex: number | null;
  waitSeconds: number;
  /** 0 on a leaf, 1 in the air. */
  altitude: number;
}

/** A leaf or a flower on the water. */
export interface FloatingPlant extends Point {
  sprite: SpriteName;
  collectibleId: CollectibleId | null;
  anchorName: AnchorName;
  offset: Point;
  restRotation: number;
  diameter: number;
  rotation: number;
  scale: number;
  radius: number;
  swayX: Spring;
  swayY: Spring;
  twist: Spring;
  dip: Spring;
}

/** A maple leaf or a petal that falls from its bough and drifts. */
export interface FallenLeaf extends Point {
  source: 'maple' | 'cherryBlossom';
  rotation: number;
  spinRate: number;
  driftAngle: number;
  ageSeconds: number;
  lifetimeSeconds: number;
}

export interface Pellet extends Point {
  ageSeconds: number;
}

export interface Ripple extends Point {
  ageSeconds: number;
  /** 1 for a touch. Sets the reach, the lifetime and the brightness. */
  strength: number;
  /** Of the wave front. */
  radius: number;
  /** Falls from 1 to 0 over the ripple's lifetime. */
  fade: number;
}

interface Finger extends Point {
  restSeconds: number;
}

/** Circles to keep out of. `underwater` includes `ring`, and so on up to `overhead`. */
export interface Obstacles {
  ring: SceneCircle[];
  underwater: SceneCircle[];
  surface: SceneCircle[];
  overhead: SceneCircle[];
  /** Leaves and boughs, which hide a koi that swims under them. */
  cover: SceneCircle[];
}

interface LightTransition {
  from: Lighting;
  progress: number;
}

export interface PondScene {
  settings: SceneSettings;
  layout: PondLayout;
  /** Follow `layout.anchors` gradually. */
  anchors: Record<AnchorName, Anchor>;
  /** How much longer the anchors may still be moving. */
  anchorSeconds: number;
  random: RandomState;
  /** Does not advance under Reduce Motion. */
  timeSeconds: number;
  lighting: Lighting;
  lightTransition: LightTransition | null;
  /** From 0 (absent) to 1 (placed). Has a key for each item that was ever placed. */
  presence: Partial<Record<CollectibleId, number>>;
  /** The presence of ducks and dragonflies, which would distract from a session. */
  visitorPresence: number;
  /** 0 when the breath is out, 1 when it is in. */
  breathLevel: number;
  /** Lags `breathLevel`, so their difference is positive during an inhalation. */
  laggedBreathLevel: number;
  /** Whether the still pond of Reduce Motion has to be drawn again. */
  needsRedraw: boolean;
  koi: Koi[];
  ducks: Duck[];
  ducklings: Duckling[];
  turtle: Turtle;
  frog: Frog;
  dragonflies: Dragonfly[];
  leaves: FloatingPlant[];
  flowers: FloatingPlant[];
  fallenLeaves: FallenLeaf[];
  pellets: Pellet[];
  ripples: Ripple[];
  finger: Finger | null;
  obstacles: Obstacles;
}
