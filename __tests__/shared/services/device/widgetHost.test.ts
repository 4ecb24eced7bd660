import { Directory } from 'expo-file-system';

import { createDeviceWidgetHost } from '@/shared/services/device/widgetHost';
import { resetWidgetState, widgetsDirectory, widgetState } from '@/test/fakes/fakeExpoWidgets';

jest.mock('expo-constants', () => jest.requireActual('@/test/fakes/fakeExpoConstants'));
jest.mock('expo-widgets', () => jest.requireActual('@/test/fakes/fakeExpoWidgets'));

const IMAGE_BYTES = Uint8Array.of(1, 2, 3);

beforeEach(() => {
  resetWidgetState();
  new Directory(widgetsDirectory).create({ intermediates: true, overwrite: true });
});

test('creating the host makes no native call that could stop the launch', () => {
  createDeviceWidgetHost();
  expect(widgetState.widgets.size).toBe(0);
});

test.each(['BreatheWidget', 'PondWidget'])('%s gets the URI of the snapshot file', (name) => {
  createDeviceWidgetHost().showSnapshot('pond.jpg');
  expect(widgetState.widgets.get(name)?.props).toMatchObject({
    snapshotUri: `${widgetsDirectory}pond.jpg`,
  });
});

test('showing the default image removes the snapshot URI', () => {
  const widgetHost = createDeviceWidgetHost();
  widgetHost.showSnapshot('pond.jpg');
  widgetHost.showSnapshot(null);
  expect(widgetState.widgets.get('PondWidget')?.props).not.toHaveProperty('snapshotUri');
});

test('a written snapshot is listed by its name until it is deleted', () => {
  const widgetHost = createDeviceWidgetHost();
  widgetHost.writeSnapshot('pond.jpg', IMAGE_BYTES);
  expect(widgetHost.listSnapshots()).toEqual(['pond.jpg']);
  widgetHost.deleteSnapshot('pond.jpg');
  expect(widgetHost.listSnapshots()).toEqual([]);
});
