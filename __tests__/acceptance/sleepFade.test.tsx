import { screen } from 'expo-router/testing-library';

import { MINUTE_MS, SECOND_MS } from '@/shared/constants/time';
import { advanceTime } from '@/test/renderApp';
import { skipSleepTime, startShortestSleepSession } from '@/test/sleepScreens';

describe('check 7: a Sleep session at 1:00 remaining', () => {
  async function reachLastMinute() {
    const app = await startShortestSleepSession();
    await skipSleepTime(14 * MINUTE_MS);
    expect(screen.getByText('1:00')).toBeOnTheScreen();
    return app;
  }

  test('falls steadily to silence at 0:00', async () => {
    const { audioOutput } = (await reachLastMinute()).services;
    const getVolume = () => audioOutput.getAudibleVolumes()['rain-on-leaves'] ?? 0;
    const volumes = [getVolume()];
    for (let index = 0; index < 4; index++) {
      await advanceTime(15 * SECOND_MS);
      volumes.push(getVolume());
    }
    expect(volumes).toEqual([1, 0.75, 0.5, 0.25, 0]);
  });

  test('is saved as completed', async () => {
    const { database } = await reachLastMinute();
    await advanceTime(MINUTE_MS);
    expect(database.selectRows('SELECT kind, state FROM sessions')).toEqual([
      { kind: 'sleep', state: 'completed' },
    ]);
  });
});
