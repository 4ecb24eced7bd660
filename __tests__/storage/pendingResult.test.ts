import { MINUTE_MS } from '@/shared/constants/time';
import { sharedStrings } from '@/shared/strings';
import { launchRuntime, type TestRuntime } from '@/test/launchRuntime';
import { listToastTexts } from '@/test/userData';

async function completeSession({ sessionStore }: TestRuntime, kind: 'focus' | 'breathe') {
  sessionStore.getState().startSession({ kind, minutes: 1, source: 'app' });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
}

test('the pending result is the last completed session, even after the clock was set back', async () => {
  const app = await launchRuntime();
  await completeSession(app, 'breathe');
  jest.setSystemTime(Date.now() - 10 * MINUTE_MS);
  await completeSession(app, 'focus');
  expect(app.sessionStore.getState().pendingResult?.kind).toBe('focus');
});

describe('a result whose dismissal cannot be written', () => {
  async function dismissOnFullDisk() {
    const app = await launchRuntime();
    await completeSession(app, 'focus');
    app.services.databaseFile.failWritesAfter(0);
    app.sessionStore.getState().dismissResult();
    return app;
  }

  test('closes with the error toast', async () => {
    const app = await dismissOnFullDisk();
    expect(app.sessionStore.getState().pendingResult).toBeNull();
    expect(listToastTexts(app)).toEqual([sharedStrings.writeFailed]);
  });

  test('is pending again at the next foreground', async () => {
    const { services, sessionStore } = await dismissOnFullDisk();
    services.appState.setState('background');
    services.appState.setState('active');
    expect(sessionStore.getState().pendingResult?.kind).toBe('focus');
  });
});
