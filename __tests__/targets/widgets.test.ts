import { registerWidgets } from '@/targets/registerWidgets';
import { resetWidgetState, widgetState } from '@/test/fakes/fakeExpoWidgets';
import { launchRuntime } from '@/test/launchRuntime';
import {
  findModifier,
  listLinks,
  listNodes,
  listTexts,
  loadWidgetRuntime,
} from '@/test/widgetRuntime';

jest.mock('expo-widgets', () => jest.requireActual('@/test/fakes/fakeExpoWidgets'));

const renderLayout = loadWidgetRuntime('ios');

const SESSIONS_BY_LABEL: Record<string, object> = {
  'Start a Focus session': { kind: 'focus' },
  'Start a 1-minute breathing session': { kind: 'breathe', plannedSeconds: 60 },
  'Start a Sleep session': { kind: 'sleep' },
};

const LOCK_SCREEN_FAMILIES = ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'];
const WIDGET_FORMS: [name: string, family: string, linkCount: number][] = [
  ['BreatheWidget', 'systemSmall', 1],
  ['PondWidget', 'systemMedium', 3],
  ...['BreatheLockScreenWidget', 'FocusLockScreenWidget'].flatMap((name) =>
    LOCK_SCREEN_FAMILIES.map((family): [string, string, number] => [name, family, 1]),
  ),
];

let updateWidgetImage: ReturnType<typeof registerWidgets>;

beforeEach(() => {
  resetWidgetState();
  updateWidgetImage = registerWidgets('stillpond');
});

function renderWidget(name: string, environment: object = {}) {
  const defaults = { colorScheme: 'light', widgetRenderingMode: 'fullColor' };
  return renderLayout(widgetState.widgets.get(name)!, { ...defaults, ...environment });
}

describe.each(WIDGET_FORMS)('%s as %s', (name, widgetFamily, linkCount) => {
  test('each link starts the session that its label names', async () => {
    const links = listLinks(renderWidget(name, { widgetFamily }));
    expect(links).toHaveLength(linkCount);
    for (const { url, label } of links) {
      const { services, sessionStore } = await launchRuntime();
      services.linkSource.openLink(url);
      expect(sessionStore.getState().activeSession).toMatchObject(
        SESSIONS_BY_LABEL[label as string],
      );
    }
  });

  test.each([
    ['fullColor', 'light'],
    ['fullColor', 'dark'],
    ['accented', 'dark'],
    ['vibrant', 'dark'],
  ])('has the container background that iOS requires in %s %s', (mode, colorScheme) => {
    const root = renderWidget(name, { widgetFamily, widgetRenderingMode: mode, colorScheme });
    expect(findModifier(root, 'containerBackground')).toMatchObject({ container: 'widget' });
  });
});

test.each([
  ['BreatheWidget', 'systemSmall', ['Breathe 1 min']],
  ['PondWidget', 'systemMedium', ['Focus', 'Breathe', 'Sleep']],
  ['BreatheLockScreenWidget', 'accessoryRectangular', ['Breathe', '1 minute']],
  ['FocusLockScreenWidget', 'accessoryInline', ['Focus']],
])('%s as %s reads %j', (name, widgetFamily, expected) => {
  expect(listTexts(renderWidget(name, { widgetFamily }))).toEqual(expected);
});

describe.each(['BreatheWidget', 'PondWidget'])('%s', (name) => {
  const getImageProps = () =>
    listNodes(renderWidget(name)).find((node) => findModifier(node, 'resizable'))!.props;

  test('shows the bundled pond before the first snapshot', () => {
    expect(getImageProps().assetName).toBe('widget_default_pond');
  });

  test('shows the snapshot without an asset name, which would take precedence', () => {
    updateWidgetImage('file:///shared/pond.jpg');
    expect(getImageProps().uiImage).toBe('file:///shared/pond.jpg');
    expect(getImageProps()).not.toHaveProperty('assetName');
  });

  test('has translucent buttons in tinted mode', () => {
    const [button] = listNodes(renderWidget(name, { widgetRenderingMode: 'accented' })).flatMap(
      (node) => findModifier(node, 'background') ?? [],
    );
    expect(JSON.stringify(button)).toContain('#FFFFFF33');
  });

  test('stores no null prop, which a property list cannot hold', () => {
    updateWidgetImage(null);
    const { props } = widgetState.widgets.get(name)!;
    expect(JSON.stringify(props, (_, value) => value ?? null)).not.toContain('null');
  });
});
