import { LINK_PATHS, type LinkName } from '@/shared/constants/links';

interface SessionLink {
  name: LinkName;
  /** Null when `min` is missing or not a number. The session's rules round and clamp it. */
  minutes: number | null;
}

const LINK_NAMES = Object.keys(LINK_PATHS) as LinkName[];

function parseUrl(url: string): URL | null {
  try {
    return new URL(url);
  } catch {
    return null;
  }
}

function parseMinutes(text: string | null): number | null {
  const minutes = text?.trim() ? Number(text) : NaN;
  return Number.isNaN(minutes) ? null : minutes;
}

/** Null for a malformed URL or an unknown path. */
export function parseSessionLink(url: string): SessionLink | null {
  const parsedUrl = parseUrl(url);
  if (!parsedUrl) return null;
  // In `app://session/focus` the first segment is the host; in `app:///session/focus` it is not.
  const path = [parsedUrl.host, ...parsedUrl.pathname.split('/')].filter(Boolean).join('/');
  const name = LINK_NAMES.find((linkName) => LINK_PATHS[linkName].split('?')[0] === path);
  return name ? { name, minutes: parseMinutes(parsedUrl.searchParams.get('min')) } : null;
}
