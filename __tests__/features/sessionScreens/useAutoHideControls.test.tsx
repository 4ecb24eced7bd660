import { act, renderHook } from '@testing-library/react-native';

import { useAutoHideControls } from '@/features/sessionScreens/hooks/useAutoHideControls';
import { ServicesContext } from '@/shared/services/ServicesContext';
import { createFakeServices } from '@/test/createFakeServices';

async function renderControls({ isEnabled = true, isScreenReaderEnabled = false } = {}) {
  const services = await createFakeServices();
  services.accessibility.settings.setState({ isScreenReaderEnabled });
  const { result } = await renderHook(() => useAutoHideControls(isEnabled), {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(() => jest.advanceTimersByTimeAsync(5000));
  return result.current;
}

test('the controls fade without a touch', async () => {
  expect((await renderControls()).opacity.get()).toBe(0);
});

test('a touch brings the controls back', async () => {
  const { opacity, restartIdleTimer } = await renderControls();
  restartIdleTimer();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(opacity.get()).toBe(1);
});

test('the controls stay while paused', async () => {
  expect((await renderControls({ isEnabled: false })).opacity.get()).toBe(1);
});

test('the controls stay under a screen reader', async () => {
  expect((await renderControls({ isScreenReaderEnabled: true })).opacity.get()).toBe(1);
});
