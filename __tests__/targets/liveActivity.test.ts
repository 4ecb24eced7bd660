import type { SessionActivity } from '@/shared/services/ActivityHost';
import { createDeviceActivityHost } from '@/shared/services/device/activityHost';
import { resetWidgetState, widgetState } from '@/test/fakes/fakeExpoWidgets';
import {
  ACTIVITY_END_TIME_MS,
  PAUSED_FOCUS,
  RUNNING_FOCUS,
  RUNNING_SLEEP,
} from '@/test/sampleActivities';
import { startSoundSession } from '@/test/soundSession';
import {
  findModifier,
  listLinks,
  listNodes,
  listTexts,
  loadWidgetRuntime,
  type WidgetNode,
} from '@/test/widgetRuntime';

jest.mock('expo-constants', () => jest.requireActual('@/test/fakes/fakeExpoConstants'));
jest.mock('expo-widgets', () => jest.requireActual('@/test/fakes/fakeExpoWidgets'));

const renderLayout = loadWidgetRuntime('ios');

const COUNTDOWN_SECTIONS = ['banner', 'bannerSmall', 'compactTrailing', 'expandedTrailing'];
const HEADING_SECTIONS = ['banner', 'bannerSmall', 'expandedBottom'];

async function renderActivity(activity: SessionActivity, isStale = false) {
  resetWidgetState();
  await createDeviceActivityHost().showActivity(activity);
  const environment = { colorScheme: 'dark', isStale };
  return renderLayout<Record<string, WidgetNode>>(widgetState.activities[0], environment);
}

function findCountdown(section: WidgetNode) {
  return listNodes(section).find(({ type, props }) => type === 'TextView' && props.timerInterval);
}

test.each(HEADING_SECTIONS)('%s shows the kind and the end time', async (name) => {
  expect(listTexts((await renderActivity(RUNNING_SLEEP))[name])).toEqual([
    'Sleep',
    'Ends at 10:25',
  ]);
});

test.each(COUNTDOWN_SECTIONS)('%s counts down to the end time by itself', async (name) => {
  expect(findCountdown((await renderActivity(RUNNING_FOCUS))[name])?.props.timerInterval).toEqual({
    lower: ACTIVITY_END_TIME_MS - RUNNING_FOCUS.plannedMs,
    upper: ACTIVITY_END_TIME_MS,
  });
});

test.each(COUNTDOWN_SECTIONS)('%s shows a fixed time while paused', async (name) => {
  const section = (await renderActivity(PAUSED_FOCUS))[name];
  expect(listTexts(section)).toContain('10:00');
  expect(findCountdown(section)).toBeUndefined();
});

test('the progress bar of a paused session shows the remaining fraction', async () => {
  const { banner } = await renderActivity(PAUSED_FOCUS);
  expect(listNodes(banner).find(({ type }) => type === 'ProgressView')?.props.value).toBe(0.4);
});

test.each(HEADING_SECTIONS)('%s shows the result after the end time', async (name) => {
  expect(listTexts((await renderActivity(RUNNING_FOCUS, true))[name])).toEqual([
    'Focus complete',
    'You earned 5 food for the koi.',
  ]);
});

test.each([
  ['timer', RUNNING_FOCUS, false],
  ['moon', RUNNING_SLEEP, false],
  ['pause.fill', PAUSED_FOCUS, false],
  ['checkmark.circle', RUNNING_SLEEP, true],
])('every Dynamic Island form leads with the symbol %s', async (expected, activity, isStale) => {
  const { minimal, compactLeading, expandedLeading } = await renderActivity(activity, isStale);
  const symbolNames = [minimal, compactLeading, expandedLeading]
    .flatMap(listNodes)
    .flatMap(({ props }) => props.systemName ?? []);
  expect(symbolNames).toEqual([expected, expected, expected]);
});

test('the minimal form has the kind as its accessibility label', async () => {
  const { minimal } = await renderActivity(RUNNING_FOCUS);
  expect(findModifier(minimal, 'accessibilityLabel')?.label).toBe('Focus');
});

test.each([
  ['Focus', RUNNING_FOCUS, false],
  ['a finished Sleep', RUNNING_SLEEP, true],
])('%s has no sound controls', async (_, activity, isStale) => {
  expect(Object.values(await renderActivity(activity, isStale)).flatMap(listLinks)).toEqual([]);
});

describe.each(['banner', 'expandedBottom'])("Sleep's %s", (name) => {
  async function startSleepWithControl(label: string) {
    const links = listLinks((await renderActivity(RUNNING_SLEEP))[name]);
    const { url } = links.find((link) => link.label === label)!;
    const { services, sessionStore } = await startSoundSession();
    return async function pressControl() {
      services.linkSource.openLink(url);
      await jest.advanceTimersByTimeAsync(1000);
      return sessionStore.getState().activeSession;
    };
  }

  test('pauses the sound and then plays it', async () => {
    const pressControl = await startSleepWithControl('Play or pause the sound');
    expect((await pressControl())?.isSoundPaused).toBe(true);
    expect((await pressControl())?.isSoundPaused).toBe(false);
  });

  test('changes to the next sound', async () => {
    const pressControl = await startSleepWithControl('Next sound');
    expect((await pressControl())?.soundId).toBe('slow-waves');
  });
});
