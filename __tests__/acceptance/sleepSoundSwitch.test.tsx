import { screen } from 'expo-router/testing-library';

import { MINUTE_MS } from '@/shared/constants/time';
import { advanceTime, pressControl, renderApp } from '@/test/renderApp';
import { startShortestSleepSession } from '@/test/sleepScreens';
import { SETTLE_MS } from '@/test/soundSession';

describe('check 6: switching the sound at minute 2 of a 15-minute Sleep session', () => {
  async function switchSoundAtMinuteTwo() {
    const app = await startShortestSleepSession();
    await advanceTime(2 * MINUTE_MS);
    await pressControl('Rain on leaves, change sound');
    await pressControl('Paper lantern, Music', 'radio');
    await pressControl('Close');
    await advanceTime(SETTLE_MS);
    return app;
  }

  test('plays the new track', async () => {
    const { services } = await switchSoundAtMinuteTwo();
    expect(services.audioOutput.getAudibleVolumes()).toEqual({ 'paper-lantern': 1 });
  });

  test('preselects that track in Sleep setup after a relaunch', async () => {
    const { services } = await switchSoundAtMinuteTwo();
    await pressControl('End');
    await pressControl('End session');
    await renderApp(services);
    await pressControl(/^Sleep/);
    expect(screen.getByRole('radio', { name: 'Paper lantern, Music' })).toBeChecked();
  });
});
