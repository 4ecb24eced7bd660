import { screen } from 'expo-router/testing-library';

import { buildShortcut } from '@/targets/widgetProps';
import { openLink } from '@/test/openLink';
import { advanceTime, pressControl, renderApp } from '@/test/renderApp';

test('check 5: the Breathe widget starts a 1-minute session that earns 1 food', async () => {
  const { services } = await renderApp();
  await openLink(services, buildShortcut('stillpond', 'breathe').url);
  expect(screen.getByText('Settle in')).toBeOnTheScreen();

  await advanceTime(59_999);
  expect(screen.queryByText('+1 food')).toBeNull();
  await advanceTime(1);
  await pressControl('Back to the pond');

  expect(screen.getByLabelText('1 food')).toBeOnTheScreen();
});
