import { createRuntime, type Runtime } from '@/features/startup';

import { createFakeServices, type FakeServices } from './createFakeServices';

let currentRuntime: Runtime | undefined;

/** Stops the previous runtime, as killing its process would, and tracks `runtime` instead. */
export function replaceRuntime(runtime?: Runtime) {
  currentRuntime?.stopSubscriptions();
  currentRuntime = runtime;
}

afterEach(() => replaceRuntime());

/** Launches the app without screens. A second call with the same services is a relaunch. */
export async function launchRuntime(existingServices?: FakeServices) {
  replaceRuntime();
  const services = existingServices ?? (await createFakeServices());
  const runtime = await createRuntime(services);
  replaceRuntime(runtime);
  await jest.advanceTimersByTimeAsync(0);
  return { ...runtime, services };
}

export type TestRuntime = Awaited<ReturnType<typeof launchRuntime>>;
