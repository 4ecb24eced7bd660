import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders, createLaunchStore } from '@/features/startup';

import { createFakeServices, type FakeServices } from './createFakeServices';
import { replaceRuntime } from './launchRuntime';

let unmountApp: (() => Promise<void>) | undefined;

afterEach(() => {
  unmountApp = undefined;
});

/** Renders the real routes. A second call with the same services kills and relaunches the app. */
export async function renderApp(existingServices?: FakeServices) {
  replaceRuntime();
  await unmountApp?.();
  const services = existingServices ?? (await createFakeServices());
  const launchStore = createLaunchStore(services);
  launchStore.subscribe(({ runtime }) => runtime && replaceRuntime(runtime));

  const view = await renderRouter('./app', {
    wrapper: ({ children }) => (
      <AppProviders services={services} launchStore={launchStore}>
        {children}
      </AppProviders>
    ),
  });
  unmountApp = view.unmount;
  await advanceTime(0);
  return { ...launchStore.getState().runtime!, services, getPathname: view.getPathname };
}

/** Moves the clock and runs the timers that fall due. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves the clock while the app is in the background. As on Android, no timer runs. */
export async function runInBackground(services: FakeServices, durationMs: number) {
  await act(async () => services.appState.setState('background'));
  jest.setSystemTime(Date.now() + durationMs);
  await act(async () => services.appState.setState('active'));
  await advanceTime(0);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}
