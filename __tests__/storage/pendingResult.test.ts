import { MINUTE_MS } from '@/shared/constants/time';
import { launchRuntime } from '@/test/launchRuntime';

test('the pending result is the last completed session, even after the clock was set back', async () => {
  const { sessionStore } = await launchRuntime();
  sessionStore.getState().startSession({ kind: 'breathe', minutes: 1, source: 'app' });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  jest.setSystemTime(Date.now() - 10 * MINUTE_MS);
  sessionStore.getState().startSession({ kind: 'focus', minutes: 1, source: 'app' });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(sessionStore.getState().pendingResult?.kind).toBe('focus');
});
