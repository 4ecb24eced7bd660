import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/shared/services/Services';

import {
  handleSessionLink,
  type LinkDependencies,
  type LinkDestination,
} from './handleSessionLink';

/** The same URL within this time is one link that the system delivered twice. */
const DUPLICATE_WINDOW_MS = 1000;

/** The destination of the last link, until the navigator has opened it. */
export type LinkDestinationStore = StoreApi<LinkDestination | null>;

export function createLinkDestinationStore(): LinkDestinationStore {
  return createStore<LinkDestination | null>(() => null);
}

/** Must start last, so that every other subscription sees the session of a launch link begin. */
export function startLinkHandling(
  { appState, clock, linkSource }: Services,
  dependencies: LinkDependencies & { linkDestinationStore: LinkDestinationStore },
): () => void {
  let pendingUrl: string | null = null;
  let lastLink: { url: string; handledAtMs: number } | null = null;

  // A link arrives just before the app becomes visible, and audio and activities need it visible.
  function handlePendingLink(): void {
    const url = pendingUrl;
    if (url === null || appState.getState() === 'background') return;
    pendingUrl = null;
    const nowMs = clock.getTimeMs();
    if (url === lastLink?.url && Math.abs(nowMs - lastLink.handledAtMs) < DUPLICATE_WINDOW_MS) {
      return;
    }
    lastLink = { url, handledAtMs: nowMs };
    dependencies.linkDestinationStore.setState(handleSessionLink(url, dependencies));
  }

  const unsubscribeFromAppState = appState.subscribe(handlePendingLink);
  const unsubscribeFromLinks = linkSource.subscribe((url) => {
    pendingUrl = url;
    handlePendingLink();
  });
  return () => {
    unsubscribeFromAppState();
    unsubscribeFromLinks();
  };
}
