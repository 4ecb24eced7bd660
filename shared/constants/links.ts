/** The links that widgets, activities and quick actions open, without their scheme. */
export const LINK_PATHS = {
  focus: 'session/focus',
  breathe: 'session/breathe?min=1',
  sleep: 'session/sleep',
  current: 'session/current',
  toggleSound: 'session/toggle-sound',
  nextSound: 'session/next-sound',
} as const;

export type LinkName = keyof typeof LINK_PATHS;

export function buildLinkUrl(scheme: string, linkName: LinkName): string {
  return `${scheme}://${LINK_PATHS[linkName]}`;
}
