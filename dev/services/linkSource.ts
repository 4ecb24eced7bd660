import { APP_VARIANTS } from '@/shared/constants/appVariants';
import type { LinkSource } from '@/shared/services/LinkSource';

const listeners = new Set<(url: string) => void>();

function buildPreviewLinkUrl(path: string): string {
  return `${APP_VARIANTS.release.schemes[0]}://${path}`;
}

/**
 * A page opened at `/session/...` is a cold start from that link. As on a phone, the router must
 * not see the path, so this module has to be evaluated before expo-router reads the location.
 */
function consumeLaunchUrl(): string | null {
  if (!location.pathname.startsWith('/session/')) return null;
  const url = buildPreviewLinkUrl(location.pathname.slice(1) + location.search);
  history.replaceState(null, '', '/');
  return url;
}

const launchUrl = consumeLaunchUrl();

/** Delivers a link to the running app. `path` has no scheme, like the values of `LINK_PATHS`. */
export function openPreviewLink(path: string): void {
  listeners.forEach((listener) => listener(buildPreviewLinkUrl(path)));
}

export const previewLinkSource: LinkSource = {
  subscribe: (listener) => {
    listeners.add(listener);
    if (launchUrl !== null) listener(launchUrl);
    return () => listeners.delete(listener);
  },
};
