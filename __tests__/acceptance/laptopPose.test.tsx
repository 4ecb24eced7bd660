import { act, screen } from 'expo-router/testing-library';
import { Dimensions, StyleSheet } from 'react-native';

import { advanceTime, pressControl, renderApp } from '@/test/renderApp';
import { startBreatheFromPond, startFocusFromPond } from '@/test/sessionActions';

const HINGE = { orientation: 'horizontal', top: 453, bottom: 461 } as const;
const LAPTOP_POSTURE = { isHalfOpened: true, fold: HINGE };

/** The sum of the top margins above a control, which is the least its position can be. */
function getMinimumTop(name: string | RegExp) {
  let top = 0;
  for (let node = screen.getByRole('button', { name }).parent; node; node = node.parent) {
    top += StyleSheet.flatten(node.props.style)?.marginTop ?? 0;
  }
  return top;
}

beforeEach(() => Dimensions.set({ window: { width: 412, height: 915, scale: 3, fontScale: 1 } }));

test('check 11: the garden is above the hinge, the controls below, and Start works', async () => {
  const { services, sessionStore } = await renderApp();
  await act(async () => services.posture.setState(LAPTOP_POSTURE));

  expect(screen.getByTestId('garden')).toHaveStyle({ height: HINGE.top });
  expect(getMinimumTop(/^Focus, /)).toBe(HINGE.bottom);
  await pressControl(/^Focus, /);
  expect(getMinimumTop('Start')).toBe(HINGE.bottom);
  await pressControl('Start');
  expect(sessionStore.getState().activeSession).toMatchObject({ kind: 'focus', state: 'running' });
});

test('folding during a session keeps its countdown', async () => {
  const { services } = await renderApp();
  await startFocusFromPond();
  await advanceTime(10_000);

  await act(async () => services.posture.setState(LAPTOP_POSTURE));

  expect(screen.getByText('24:50')).toBeOnTheScreen();
});

test('folding keeps the sound playing in the same player', async () => {
  const { services } = await renderApp();
  await pressControl(/^Sleep, /);
  await pressControl('Start');
  await advanceTime(5000);

  await act(async () => services.posture.setState(LAPTOP_POSTURE));

  expect(services.audioOutput.players).toMatchObject([{ volume: 1 }]);
});

test('folding does not pause Breathe', async () => {
  const { services, sessionStore } = await renderApp();
  await startBreatheFromPond();
  await act(async () => services.posture.setState(LAPTOP_POSTURE));
  expect(sessionStore.getState().activeSession?.state).toBe('running');
});
