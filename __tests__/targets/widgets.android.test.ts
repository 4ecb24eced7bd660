import fs from 'node:fs';

import { registerWidgets } from '@/targets/registerWidgets';
import { resetWidgetState, widgetState } from '@/test/fakes/fakeExpoWidgets';
import { launchRuntime } from '@/test/launchRuntime';
import { listLinks, listNodes, listTexts, loadWidgetRuntime } from '@/test/widgetRuntime';

jest.mock('expo-widgets', () => jest.requireActual('@/test/fakes/fakeExpoWidgets'));

const renderLayout = loadWidgetRuntime('android');

let updateWidgetImage: ReturnType<typeof registerWidgets>;

beforeEach(() => {
  resetWidgetState();
  updateWidgetImage = registerWidgets('stillpond');
});

function renderWidget(name: string, colorScheme = 'light') {
  return renderLayout(widgetState.widgets.get(name)!, { colorScheme });
}

function listImageUris(name: string) {
  return listNodes(renderWidget(name))
    .filter(({ type }) => type === 'ImageView')
    .map(({ props }) => (props.source as { uri: string }).uri);
}

test.each([
  ['BreatheWidget', ['Breathe 1 min']],
  ['PondWidget', ['Focus', 'Breathe', 'Sleep']],
])('%s reads %j in both appearances', (name, expected) => {
  expect(listTexts(renderWidget(name, 'light'))).toEqual(expected);
  expect(listTexts(renderWidget(name, 'dark'))).toEqual(expected);
});

test.each([
  ['BreatheWidget', 'Breathe 1 min', 'breathe'],
  ['BreatheWidget', 'Start a 1-minute breathing session', 'breathe'],
  ['PondWidget', 'Focus', 'focus'],
  ['PondWidget', 'Breathe', 'breathe'],
  ['PondWidget', 'Sleep', 'sleep'],
  ['PondWidget', 'Open Stillpond', undefined],
])('in %s, "%s" starts the session kind %s', async (name, label, kind) => {
  const { url } = listLinks(renderWidget(name)).find((link) => link.label === label)!;
  const { services, sessionStore } = await launchRuntime();
  services.linkSource.openLink(url);
  expect(sessionStore.getState().activeSession?.kind).toBe(kind);
});

describe.each(['BreatheWidget', 'PondWidget'])('%s', (name) => {
  test('shows the bundled pond before the first snapshot', () => {
    expect(listImageUris(name)[0]).toBe('widget_default_pond');
  });

  test('shows the snapshot', () => {
    updateWidgetImage('file:///shared/pond.jpg');
    expect(listImageUris(name)[0]).toBe('file:///shared/pond.jpg');
  });

  test('names only icons that exist as drawables', () => {
    const [, ...iconNames] = listImageUris(name);
    expect(fs.readdirSync('targets/android/res/drawable')).toEqual(
      expect.arrayContaining(iconNames.map((iconName) => `${iconName}.xml`)),
    );
  });
});
