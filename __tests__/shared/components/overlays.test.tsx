import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, pressControl, renderApp } from '@/test/renderApp';

async function openAppearanceSheet() {
  const app = await renderApp();
  await pressControl('Settings');
  await pressControl(/^Appearance/);
  return app;
}

async function dragSheet(translationY: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('sheetHeader'), [{ translationY: 0 }, { translationY }]),
  );
  await advanceTime(0);
}

test('an open sheet hides the screen beneath it from screen readers', async () => {
  await openAppearanceSheet();
  expect(screen.queryByRole('switch', { name: 'Haptics' })).toBeNull();
});

test("a sheet's title takes the focus", async () => {
  const { services } = await openAppearanceSheet();
  await advanceTime(1000);
  expect(services.accessibility.moveFocus.mock.lastCall[0].props.role).toBe('heading');
});

test('closing a sheet returns the focus to the row that opened it', async () => {
  const { services } = await openAppearanceSheet();
  await pressControl('Close');
  expect(services.accessibility.moveFocus.mock.lastCall[0].props.accessibilityLabel).toBe(
    'Appearance, System',
  );
});

test('a long drag down closes a sheet', async () => {
  await openAppearanceSheet();
  await dragSheet(120);
  expect(screen.queryByRole('radio', { name: 'Dark' })).toBeNull();
});

test('a short drag leaves a sheet open', async () => {
  await openAppearanceSheet();
  await dragSheet(30);
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeOnTheScreen();
});

test('a tap on the backdrop closes a sheet', async () => {
  await openAppearanceSheet();
  await advanceTime(1000);
  await fireEvent.press(screen.getByTestId('backdrop', { includeHiddenElements: true }));
  expect(screen.queryByRole('radio', { name: 'Dark' })).toBeNull();
});

test('Reduce Transparency hides the screen behind a sheet', async () => {
  const { services } = await openAppearanceSheet();
  await act(async () => services.accessibility.settings.setState({ isTransparencyReduced: true }));
  expect(screen.getByTestId('backdrop', { includeHiddenElements: true })).toHaveStyle({
    opacity: 0.96,
  });
});
