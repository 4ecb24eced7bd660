import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { addNotificationResponseReceivedListener } from 'expo-notifications';
import { addListener as addQuickActionListener, initial as launchAction } from 'expo-quick-actions';
import { AppState } from 'react-native';

import { buildLinkUrl } from '@/shared/constants/links';

import type { LinkSource } from '../LinkSource';
import { getLinkScheme } from './linkScheme';

export const deviceLinkSource: LinkSource = {
  subscribe: (listener) => {
    // expo-linking keeps the latest URL until it is cleared, so clearing delivers each one once.
    function deliverUrl(url: string | null): void {
      if (url === null) return;
      clearInitialURL();
      listener(url);
    }

    const subscriptions = [
      addEventListener('url', ({ url }) => deliverUrl(url)),
      // Android sends no `url` event when a link creates the activity in a running process.
      AppState.addEventListener('change', () => deliverUrl(getLinkingURL())),
      // An iOS quick action's id is its URL; see plugins/withQuickActions.ts.
      addQuickActionListener(({ id }) => listener(id)),
      addNotificationResponseReceivedListener(() =>
        listener(buildLinkUrl(getLinkScheme(), 'current')),
      ),
    ];
    deliverUrl(launchAction?.id ?? getLinkingURL());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
