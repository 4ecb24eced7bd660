import { createLiveActivity, type LiveActivity, type LiveActivityFactory } from 'expo-widgets';

import { buildLinkUrl } from '@/shared/constants/links';
import { buildLiveActivityProps, type LiveActivityProps } from '@/targets/activityProps';
import { SessionActivityLayout } from '@/targets/ios/SessionActivityLayout';

import type { ActivityHost } from '../ActivityHost';
import { getLinkScheme } from './linkScheme';

export function createDeviceActivityHost(): ActivityHost {
  // Created on first use, so that a failure cannot stop the launch.
  let factory: LiveActivityFactory<LiveActivityProps> | undefined;
  // ActivityKit lists an activity until its asynchronous end has finished.
  const endingIds = new Set<string>();

  function getFactory(): LiveActivityFactory<LiveActivityProps> {
    factory ??= createLiveActivity('SessionActivity', SessionActivityLayout);
    return factory;
  }

  function listInstances(): LiveActivity<LiveActivityProps>[] {
    return getFactory()
      .getInstances()
      .filter((instance) => !endingIds.has(instance.getId()));
  }

  async function endInstance(instance: LiveActivity<LiveActivityProps>): Promise<void> {
    const id = instance.getId();
    endingIds.add(id);
    await instance.end('immediate').finally(() => endingIds.delete(id));
  }

  return {
    showActivity: async (activity) => {
      const scheme = getLinkScheme();
      const props = buildLiveActivityProps(scheme, activity);
      const staleDate = activity.timer.isPaused ? undefined : new Date(activity.timer.endTimeMs);
      const [instance, ...extraInstances] = listInstances();
      if (instance) await instance.update(props, staleDate);
      else getFactory().start(props, buildLinkUrl(scheme, 'current'), staleDate);
      await Promise.all(extraInstances.map(endInstance));
    },
    endActivities: async () => {
      await Promise.all(listInstances().map(endInstance));
    },
  };
}
