import { SYMBOL_NAMES, type SymbolName } from './resources';
import { targetStrings } from './strings';
import { buildLinkUrl } from '../shared/constants/links';
import { PALETTES, type Palette } from '../shared/constants/palettes';
import type { SessionActivity } from '../shared/services/ActivityHost';

export interface ActivityControl {
  symbolName: 'playpause.fill' | 'forward.end.fill';
  accessibilityLabel: string;
  url: string;
}

export interface LiveActivityProps extends SessionActivity {
  symbolName: SymbolName;
  colors: Pick<Palette, 'surface' | 'track' | 'text' | 'secondaryText' | 'accent'>;
  controls: ActivityControl[];
}

/** Play and pause are one control: iOS drops updates from an app that runs only for audio. */
function buildSleepControls(scheme: string): ActivityControl[] {
  return [
    {
      symbolName: 'playpause.fill',
      accessibilityLabel: targetStrings.toggleSound,
      url: buildLinkUrl(scheme, 'toggleSound'),
    },
    {
      symbolName: 'forward.end.fill',
      accessibilityLabel: targetStrings.nextSound,
      url: buildLinkUrl(scheme, 'nextSound'),
    },
  ];
}

export function buildLiveActivityProps(
  scheme: string,
  activity: SessionActivity,
): LiveActivityProps {
  const { surface, track, text, secondaryText, accent } = PALETTES[activity.kind];
  return {
    ...activity,
    symbolName: SYMBOL_NAMES[activity.kind],
    colors: { surface, track, text, secondaryText, accent },
    controls: activity.kind === 'sleep' ? buildSleepControls(scheme) : [],
  };
}
