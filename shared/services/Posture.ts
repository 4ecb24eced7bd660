export interface Posture {
  isHalfOpened: boolean;
  /** In window points. Null when the platform reports no fold geometry, as on iOS. */
  fold: { orientation: 'horizontal' | 'vertical'; top: number; bottom: number } | null;
}

export const FLAT_POSTURE: Posture = { isHalfOpened: false, fold: null };
