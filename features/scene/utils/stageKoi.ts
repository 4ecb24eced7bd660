import type { Point } from '../worklets/math';
import type { Koi } from '../worklets/simulation/types';

/** A koi's pose in a still picture. Its position is that of the mouth, in scene units. */
export interface KoiStaging extends Point {
  heading: number;
  /** The angle from tail to head. Positive is a clockwise turn. */
  bend: number;
  depth: number;
  wavePhase: number;
}

export function stageKoi(koi: Koi, { bend, ...pose }: KoiStaging): void {
  const segmentAngles = koi.segmentAngles.map(
    (_, index, angles) => pose.heading - (bend * index) / angles.length,
  );
  Object.assign(koi, pose, { segmentAngles, effort: 0.7 });
}
