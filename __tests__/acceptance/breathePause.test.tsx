import { screen } from 'expo-router/testing-library';

import { advanceTime, renderApp, runInBackground } from '@/test/renderApp';
import { startBreatheFromPond } from '@/test/sessionActions';

test('check 4: after 20 s in the background, Breathe is paused with the same time left', async () => {
  const { services } = await renderApp();
  await startBreatheFromPond();
  await advanceTime(15_000);
  expect(screen.getByText('0:45')).toBeOnTheScreen();

  await runInBackground(services, 20_000);

  expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  expect(screen.getByText(/^0:45 left/)).toBeOnTheScreen();
});
