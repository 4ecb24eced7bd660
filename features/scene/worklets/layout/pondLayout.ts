'worklet';

import type { SceneCircle, SceneRect, SceneSettings } from '../../types';
import { clamp, getBearing, getDistance, offsetPoint, type Point } from '../math';
import {
  LEFT_ARRANGEMENTS,
  RIGHT_ARRANGEMENTS,
  type LeftAnchorName,
  type RightAnchorName,
  type SideArrangement,
} from './arrangements';
import { createShoreline, type ShoreEdge } from './shoreline';

export type AnchorName = LeftAnchorName | RightAnchorName | 'cornerCluster';

export interface Anchor extends Point {
  rotation: number;
  scale: number;
}

/** The pond's geometry in scene units. One unit is `pointsPerUnit` points. */
export interface PondLayout {
  pointsPerUnit: number;
  width: number;
  height: number;
  bankScale: number;
  shoreline: ShoreEdge[];
  /** Null during a session, when the panel is not on screen. */
  panel: SceneRect | null;
  /** The panel, or about where a session's controls are. */
  controls: SceneRect | null;
  ring: SceneCircle | null;
  anchors: Record<AnchorName, Anchor>;
}

/** The art is painted for a 390 x 844 window, where one unit is one point. */
const REFERENCE_OPEN_AREA = 390 * 654;
const TYPICAL_PANEL_HEIGHT_POINTS = 190;
/** A session's controls cover no more than this, however tall large text makes the panel. */
const MAX_SESSION_CONTROLS_HEIGHT_POINTS = 220;
const POINTS_PER_UNIT = { min: 0.62, max: 1.5 };
/** Below 0.5, so that a large window shows more water as well as larger koi. */
const LARGE_WINDOW_SCALE_EXPONENT = 0.35;
const FULL_SIZE_BANK_HEIGHT = 720;
const MIN_BANK_SCALE = 0.6;
/** A panel that comes closer than this to a side covers the plants there. */
const SIDE_WIDTH = 150;
const MIN_SIDE_HEIGHT = 230;
/** From the bottom right corner, so that the leaves lie just off that bank. */
const CORNER_CLUSTER_OFFSET = { x: 250, y: 30 };
/** Plants whose anchor is closer than this to the ring shift toward their side. */
const RING_CLEARANCE = 130;
const MAX_RING_OFFSET = 70;
/** These belong to no side, so they move straight out of the ring, to this gap from it. */
const OPEN_WATER_ANCHOR_NAMES: string[] = ['baskingStone', 'moon'] satisfies AnchorName[];
const OPEN_WATER_RING_GAP = 56;

function getPointsPerUnit(width: number, height: number): number {
  const openArea = width * Math.max(height - TYPICAL_PANEL_HEIGHT_POINTS, 0);
  const areaRatio = openArea / REFERENCE_OPEN_AREA;
  const scale = areaRatio ** (areaRatio > 1 ? LARGE_WINDOW_SCALE_EXPONENT : 0.5);
  return clamp(scale, POINTS_PER_UNIT.min, POINTS_PER_UNIT.max);
}

function scaleRect(rect: SceneRect, factor: number): SceneRect {
  const { x, y, width, height } = rect;
  return { x: x * factor, y: y * factor, width: width * factor, height: height * factor };
}

function scaleCircle(circle: SceneCircle, factor: number): SceneCircle {
  return { x: circle.x * factor, y: circle.y * factor, radius: circle.radius * factor };
}

function moveAwayFromRing(
  name: string,
  anchor: Point,
  inwardSign: number,
  ring: SceneCircle,
): Point {
  const distance = getDistance(anchor, ring);
  if (OPEN_WATER_ANCHOR_NAMES.includes(name)) {
    const overlap = Math.max(ring.radius + OPEN_WATER_RING_GAP - distance, 0);
    return offsetPoint(anchor, getBearing(ring, anchor), overlap);
  }
  const offset = clamp(ring.radius + RING_CLEARANCE - distance, 0, MAX_RING_OFFSET);
  return { x: anchor.x - inwardSign * offset, y: anchor.y };
}

function getControlsRect({ mode, height, panelRect }: SceneSettings): SceneRect | null {
  if (!panelRect || mode === 'pond') return panelRect;
  const y = Math.max(panelRect.y, height - MAX_SESSION_CONTROLS_HEIGHT_POINTS);
  return { x: panelRect.x, y, width: panelRect.width, height: height - y };
}

function arrangeSide<Name extends string>(
  arrangements: SideArrangement<Name>[],
  side: { x: number; inwardSign: number; height: number },
  { width, ring }: Pick<PondLayout, 'width' | 'ring'>,
): Record<Name, Anchor> {
  const height = Math.max(side.height, MIN_SIDE_HEIGHT);
  const [{ anchors }] = arrangements.filter(
    ({ minHeight, maxWidth }) => height >= minHeight && width <= maxWidth,
  );
  const placedAnchors = {} as Record<Name, Anchor>;
  for (const name in anchors) {
    const { inset, heightFraction, rotation, scale } = anchors[name];
    const position = { x: side.x + side.inwardSign * inset, y: height * heightFraction };
    const { x, y } = ring ? moveAwayFromRing(name, position, side.inwardSign, ring) : position;
    placedAnchors[name] = { x, y, rotation, scale };
  }
  return placedAnchors;
}

export function createPondLayout(settings: SceneSettings): PondLayout {
  const pointsPerUnit = getPointsPerUnit(settings.width, settings.height);
  // A window has no size until it is measured, and positions are divided by these.
  const width = Math.max(settings.width / pointsPerUnit, 1);
  const height = Math.max(settings.height / pointsPerUnit, 1);
  const controlsRect = getControlsRect(settings);
  const controls = controlsRect && scaleRect(controlsRect, 1 / pointsPerUnit);
  const ring = settings.ring && scaleCircle(settings.ring, 1 / pointsPerUnit);
  const bankScale = clamp(height / FULL_SIZE_BANK_HEIGHT, MIN_BANK_SCALE, 1);
  // A link can open a session before the panel has ever been measured.
  const cover = controls ?? {
    x: 0,
    y: height - TYPICAL_PANEL_HEIGHT_POINTS / pointsPerUnit,
    width,
  };
  const leftHeight = cover.x < SIDE_WIDTH ? cover.y : height;
  const rightHeight = cover.x + cover.width > width - SIDE_WIDTH ? cover.y : height;

  return {
    pointsPerUnit,
    width,
    height,
    bankScale,
    shoreline: createShoreline(width, height, bankScale),
    panel: settings.mode === 'pond' ? controls : null,
    controls,
    ring,
    anchors: {
      ...arrangeSide(
        LEFT_ARRANGEMENTS,
        { x: 0, inwardSign: 1, height: leftHeight },
        { width, ring },
      ),
      ...arrangeSide(
        RIGHT_ARRANGEMENTS,
        { x: width, inwardSign: -1, height: rightHeight },
        { width, ring },
      ),
      cornerCluster: {
        x: width - CORNER_CLUSTER_OFFSET.x * bankScale,
        y: height - CORNER_CLUSTER_OFFSET.y,
        rotation: 0,
        scale: bankScale,
      },
    },
  };
}
