import type { SessionKind } from '../shared/constants/sessionKinds';

/** The name of the bundled default pond, as an iOS image set and as an Android drawable. */
export const DEFAULT_IMAGE_NAME = 'widget_default_pond';

export const SYMBOL_NAMES = {
  focus: 'timer',
  breathe: 'wind',
  sleep: 'moon',
} as const satisfies Record<SessionKind, string>;

export type SymbolName = (typeof SYMBOL_NAMES)[SessionKind];
