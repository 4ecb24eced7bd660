import { act, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, pressControl, renderApp, runInBackground } from '@/test/renderApp';
import { adjustControl, startStoredSession } from '@/test/sessionActions';

const DAY_MS = 86_400_000;
const CHART_LABEL = 'Focus time by day';

/** Completes 70 minutes on Wednesday 13 January, then opens Stats. */
async function openStatsWithHistory() {
  const app = await renderApp();
  for (const minutes of [45, 25]) {
    await startStoredSession(app, { kind: 'focus', minutes });
    await runInBackground(app.services, minutes * 60_000);
    await pressControl('Back to the pond');
  }
  await pressControl('Stats');
  return app;
}

function getChartValue() {
  return screen.getByLabelText(CHART_LABEL).props['aria-valuetext'];
}

test('the figures show the total, the daily average and the session count', async () => {
  await openStatsWithHistory();
  for (const label of ['Total, 1 h 10 min', 'Daily average, 10 min', 'Sessions, 2']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('the 30-day range changes the average', async () => {
  await openStatsWithHistory();
  await pressControl('30 days', 'radio');
  expect(screen.getByLabelText('Daily average, 2.3 min')).toBeOnTheScreen();
});

test.each([7, 30])(
  'with only older sessions the message names the %i-day range',
  async (dayCount) => {
    const { services } = await openStatsWithHistory();
    await runInBackground(services, dayCount * DAY_MS);
    await pressControl(`${dayCount} days`, 'radio');
    expect(screen.getByText(`No focus sessions in the last ${dayCount} days.`)).toBeOnTheScreen();
  },
);

test('the chart starts a new day at midnight', async () => {
  const { services } = await openStatsWithHistory();
  await runInBackground(services, Date.parse('2027-01-13T23:59:30Z') - Date.now());
  expect(getChartValue()).toBe('Today, 70 minutes');
  await advanceTime(30_000);
  expect(getChartValue()).toBe('Today, 0 minutes');
});

test('a screen reader steps through the bars', async () => {
  const { services } = await openStatsWithHistory();
  await runInBackground(services, 2 * DAY_MS);
  await adjustControl(CHART_LABEL, -2);
  expect(getChartValue()).toMatch(/^Wednesday,? 13 January, 70 minutes$/);
});

test('the selected day stays selected in the other range', async () => {
  await openStatsWithHistory();
  await adjustControl(CHART_LABEL, -1);
  await pressControl('30 days', 'radio');
  expect(getChartValue()).toMatch(/^Tuesday,? 12 January/);
});

test('a selected day outside the new range gives way to today', async () => {
  await openStatsWithHistory();
  await pressControl('30 days', 'radio');
  await adjustControl(CHART_LABEL, -7);
  await pressControl('7 days', 'radio');
  expect(getChartValue()).toBe('Today, 70 minutes');
});

test('dragging across the bars selects the day under the finger', async () => {
  await openStatsWithHistory();
  await act(async () =>
    fireGestureHandler(getByGestureTestId('focusChart'), [{ x: 200 }, { x: 100 }, { x: 5 }]),
  );
  expect(getChartValue()).toMatch(/^Thursday,? 7 January/);
});

test("dates follow the device's language", async () => {
  const { services } = await openStatsWithHistory();
  services.clock.localeSettings.languageTag = 'de-DE';
  await adjustControl(CHART_LABEL, -1);
  expect(getChartValue()).toMatch(/^Dienstag, 12\. Januar/);
});

test('the empty state leads to Focus setup', async () => {
  const { getPathname } = await renderApp();
  await pressControl('Stats');
  await pressControl('Start focusing');
  expect(getPathname()).toBe('/focus');
});
