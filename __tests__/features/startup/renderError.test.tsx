import { screen } from 'expo-router/testing-library';

import { MINUTE_MS } from '@/shared/constants/time';
import { advanceTime, pressControl, renderApp } from '@/test/renderApp';

/** Starts a Focus session, then opens Stats, whose query throws during rendering. */
async function causeRenderError() {
  const app = await renderApp();
  await pressControl(/^Focus/);
  await pressControl('Start');
  await pressControl('Show the pond');

  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const selectRows = jest.spyOn(app.database, 'selectRows').mockImplementation(() => {
    throw new Error('disk I/O error');
  });
  await pressControl('Stats');
  selectRows.mockRestore();
  return app;
}

afterEach(() => jest.mocked(console.error).mockRestore());

test('a render error shows the error screen', async () => {
  await causeRenderError();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('the running session completes behind the error screen', async () => {
  const { pondStore } = await causeRenderError();
  await advanceTime(25 * MINUTE_MS);
  expect(pondStore.getState().food).toBe(5);
});

test('Try again returns to the app with the session still running', async () => {
  const { sessionStore } = await causeRenderError();
  await pressControl('Try again');
  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(sessionStore.getState().activeSession?.state).toBe('running');
});
