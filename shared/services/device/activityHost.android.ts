import { countdownNotificationModule } from '@/modules/countdown-notification';
import { buildLinkUrl } from '@/shared/constants/links';
import { targetStrings } from '@/targets/strings';

import type { ActivityHost } from '../ActivityHost';
import { getLinkScheme } from './linkScheme';

export function createDeviceActivityHost(): ActivityHost {
  return {
    showActivity: async ({ kind, title, status, timer }) => {
      // Sleep has expo-audio's media notification instead.
      if (kind === 'sleep') return countdownNotificationModule.cancelCountdown();
      countdownNotificationModule.showCountdown({
        channelName: targetStrings.countdownChannelName,
        title,
        text: timer.isPaused ? `${status} · ${timer.remainingText}` : status,
        url: buildLinkUrl(getLinkScheme(), 'current'),
        endTimeMs: timer.isPaused ? null : timer.endTimeMs,
      });
    },
    endActivities: async () => countdownNotificationModule.cancelCountdown(),
  };
}
