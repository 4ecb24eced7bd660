import { act } from 'expo-router/testing-library';

import type { FakeServices } from './createFakeServices';
import { advanceTime } from './renderApp';

/** Delivers `url` to the rendered app. */
export async function openLink(services: FakeServices, url: string) {
  await act(async () => services.linkSource.openLink(url));
  await advanceTime(0);
}
