import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { AppProviders, createLaunchStore } from '@/features/startup';
import type { Services } from '@/shared/services/Services';

const routeContext = require.context('./app', true, /\.tsx?$/);

/** Returns the root component. Every mount of it shares one runtime. */
export function createApp(services: Services): ComponentType {
  const launchStore = createLaunchStore(services);
  return function App(): ReactElement {
    return (
      <AppProviders services={services} launchStore={launchStore}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  };
}
