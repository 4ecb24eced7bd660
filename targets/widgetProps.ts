// expo-widgets bundles this file at build time with every non-relative import emptied.
import { DEFAULT_IMAGE_NAME, SYMBOL_NAMES, type SymbolName } from './resources';
import { targetStrings } from './strings';
import { buildLinkUrl } from '../shared/constants/links';
import { PALETTES, type Palette } from '../shared/constants/palettes';
import type { SessionKind } from '../shared/constants/sessionKinds';

export interface SessionShortcut {
  kind: SessionKind;
  title: string;
  caption: string;
  accessibilityLabel: string;
  symbolName: SymbolName;
  url: string;
}

type WidgetColors = Pick<Palette, 'surface' | 'text' | 'water'>;

/** iOS stores props in a property list, which cannot hold null. */
export interface HomeWidgetProps {
  shortcuts: SessionShortcut[];
  openApp: Pick<SessionShortcut, 'accessibilityLabel' | 'url'>;
  colors: Record<'light' | 'dark', WidgetColors>;
  defaultImageName: string;
  snapshotUri?: string;
}

export function buildShortcut(scheme: string, kind: SessionKind): SessionShortcut {
  return {
    kind,
    title: targetStrings.sessionKinds[kind],
    caption: targetStrings.shortcutCaptions[kind],
    accessibilityLabel: targetStrings.startLabels[kind],
    symbolName: SYMBOL_NAMES[kind],
    url: buildLinkUrl(scheme, kind),
  };
}

function selectWidgetColors({ surface, text, water }: Palette): WidgetColors {
  return { surface, text, water };
}

export function buildHomeWidgetProps(
  scheme: string,
  shortcuts: SessionShortcut[],
): HomeWidgetProps {
  return {
    shortcuts,
    openApp: { accessibilityLabel: targetStrings.openApp, url: buildLinkUrl(scheme, 'current') },
    colors: { light: selectWidgetColors(PALETTES.light), dark: selectWidgetColors(PALETTES.dark) },
    defaultImageName: DEFAULT_IMAGE_NAME,
  };
}
