'worklet';

/** A position measured from one side of the window. */
interface SideAnchor {
  /** Scene units from the side edge. */
  inset: number;
  /** The fraction of the side's height that the control panel leaves uncovered. */
  heightFraction: number;
  rotation: number;
  scale: number;
}

export interface SideArrangement<Name extends string> {
  /** The arrangement applies from this uncovered height, in scene units. */
  minHeight: number;
  /** It applies up to this window width, in scene units. */
  maxWidth: number;
  anchors: Record<Name, SideAnchor>;
}

export type LeftAnchorName = 'cattails' | 'cherryBlossom' | 'lotusCluster' | 'baskingStone';
export type RightAnchorName = 'maple' | 'wisteria' | 'lilyCluster' | 'waterIris' | 'moon';

// Each side is arranged on its own, because a panel may cover one side and not the other.
// A tall side lines its plants up along the edge. A short side spreads them along the top.

export const LEFT_ARRANGEMENTS: SideArrangement<LeftAnchorName>[] = [
  {
    minHeight: 500,
    maxWidth: 700,
    anchors: {
      cattails: { inset: 40, heightFraction: 0.27, rotation: 1.15, scale: 0.9 },
      cherryBlossom: { inset: -4, heightFraction: 0.49, rotation: -0.25, scale: 0.82 },
      lotusCluster: { inset: 30, heightFraction: 0.8, rotation: 0, scale: 0.95 },
      baskingStone: { inset: 246, heightFraction: 0.945, rotation: 0, scale: 0.9 },
    },
  },
  {
    minHeight: 330,
    maxWidth: Infinity,
    anchors: {
      cattails: { inset: -16, heightFraction: 0.42, rotation: 1.15, scale: 0.9 },
      cherryBlossom: { inset: 190, heightFraction: -0.01, rotation: 1.25, scale: 0.88 },
      lotusCluster: { inset: 84, heightFraction: 0.76, rotation: -0.5, scale: 0.95 },
      baskingStone: { inset: 172, heightFraction: 0.46, rotation: 0, scale: 1 },
    },
  },
  {
    minHeight: 0,
    maxWidth: Infinity,
    anchors: {
      cattails: { inset: 10, heightFraction: 0.6, rotation: 1.05, scale: 0.9 },
      cherryBlossom: { inset: 180, heightFraction: -0.02, rotation: 1.1, scale: 0.75 },
      lotusCluster: { inset: 96, heightFraction: 0.84, rotation: -1, scale: 0.8 },
      baskingStone: { inset: 246, heightFraction: 0.84, rotation: 0, scale: 0.9 },
    },
  },
];

const TALL_RIGHT_ANCHORS: Record<RightAnchorName, SideAnchor> = {
  maple: { inset: -6, heightFraction: 0.24, rotation: 0, scale: 0.85 },
  wisteria: { inset: 84, heightFraction: 0, rotation: 0, scale: 1.05 },
  lilyCluster: { inset: 28, heightFraction: 0.63, rotation: 0, scale: 0.95 },
  waterIris: { inset: 4, heightFraction: 0.96, rotation: -0.65, scale: 1 },
  moon: { inset: 150, heightFraction: 0.72, rotation: 0, scale: 0.85 },
};

export const RIGHT_ARRANGEMENTS: SideArrangement<RightAnchorName>[] = [
  {
    minHeight: 500,
    maxWidth: 500,
    // A phone's toolbar fills the top right corner, so the wisteria hangs over the left one.
    anchors: {
      ...TALL_RIGHT_ANCHORS,
      wisteria: { inset: 250, heightFraction: 0, rotation: 0, scale: 1 },
    },
  },
  { minHeight: 500, maxWidth: 700, anchors: TALL_RIGHT_ANCHORS },
  {
    minHeight: 330,
    maxWidth: Infinity,
    anchors: {
      maple: { inset: -6, heightFraction: 0.14, rotation: 0, scale: 0.9 },
      wisteria: { inset: 300, heightFraction: 0, rotation: 0, scale: 0.9 },
      lilyCluster: { inset: 140, heightFraction: 0.6, rotation: 0.5, scale: 0.95 },
      waterIris: { inset: 14, heightFraction: 0.92, rotation: -0.4, scale: 0.95 },
      moon: { inset: 280, heightFraction: 0.48, rotation: 0, scale: 0.85 },
    },
  },
  {
    minHeight: 0,
    maxWidth: Infinity,
    anchors: {
      maple: { inset: -6, heightFraction: 0.08, rotation: 0.1, scale: 0.75 },
      wisteria: { inset: 280, heightFraction: 0, rotation: 0, scale: 0.78 },
      lilyCluster: { inset: 180, heightFraction: 0.76, rotation: 1.2, scale: 0.8 },
      waterIris: { inset: 30, heightFraction: 0.96, rotation: -0.7, scale: 0.95 },
      moon: { inset: 380, heightFraction: 0.6, rotation: 0, scale: 0.8 },
    },
  },
];
