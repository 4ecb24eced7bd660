/** Haptics are named by meaning. The adapter maps each to a platform effect. */
export type HapticKind =
  'selection' | 'press' | 'success' | 'breatheIn' | 'breatheHold' | 'breatheOut';

export interface Haptics {
  playHaptic(kind: HapticKind): Promise<void>;
}
