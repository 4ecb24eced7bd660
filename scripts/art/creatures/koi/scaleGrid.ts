import { getHalfWidth } from './body';
import { clamp, type Point } from '../../toolkit';

interface ScaleSample {
  /** The middle of the scale's exposed part, in koi units. */
  center: Point;
  /** 0 where the scale emerges, 1 at its free edge. */
  edgeFraction: number;
}

/** Scales shrink toward the point where the flanks would meet. */
const VANISHING_X = 300;
const COLUMN_DENSITY = 62;
const ROWS_PER_RADIAN = 2.75;
/** Below 1, so that the rows at the silhouette keep some width. */
const LATERAL_RATIO = 0.93;
const SCALE_RADIUS = { columns: 1.3, rows: 0.66 };
/** Columns from a scale's center to the middle of its exposed part. */
const EXPOSED_OFFSET = 0.6;

/** Finds the topmost of the overlapping scales that cover a point of the body. */
export function sampleScale(x: number, y: number, halfWidth: number): ScaleSample {
  const column = -COLUMN_DENSITY * Math.log(1 - x / VANISHING_X);
  const row = ROWS_PER_RADIAN * Math.asin(LATERAL_RATIO * clamp(y / halfWidth, -1, 1));
  for (let centerColumn = Math.floor(column) - 1; ; centerColumn++) {
    const stagger = (Math.abs(centerColumn) % 2) / 2;
    const centerRow = Math.round(row - stagger) + stagger;
    const edgeFraction = Math.hypot(
      (column - centerColumn) / SCALE_RADIUS.columns,
      (row - centerRow) / SCALE_RADIUS.rows,
    );
    if (edgeFraction > 1) continue;
    const centerX = VANISHING_X * (1 - Math.exp(-(centerColumn + EXPOSED_OFFSET) / COLUMN_DENSITY));
    const centerY = (getHalfWidth(centerX) * Math.sin(centerRow / ROWS_PER_RADIAN)) / LATERAL_RATIO;
    return { center: [centerX, centerY], edgeFraction };
  }
}
