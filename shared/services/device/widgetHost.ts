import { Directory, File } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';

import type { UpdateWidgetImage } from '@/targets/registerHomeWidgets';
import { registerWidgets } from '@/targets/registerWidgets';

import type { WidgetHost } from '../WidgetHost';
import { getLinkScheme } from './linkScheme';

export function createDeviceWidgetHost(): WidgetHost {
  // Registered on first use, so that a failure cannot stop the launch.
  let updateWidgetImage: UpdateWidgetImage | undefined;
  const getFile = (fileName: string): File => new File(widgetsDirectory, fileName);

  return {
    showSnapshot: (fileName) => {
      updateWidgetImage ??= registerWidgets(getLinkScheme());
      updateWidgetImage(fileName === null ? null : getFile(fileName).uri);
    },
    listSnapshots: () => new Directory(widgetsDirectory).list().map(({ name }) => name),
    writeSnapshot: (fileName, bytes) => getFile(fileName).writeSync(bytes),
    deleteSnapshot: (fileName) => getFile(fileName).delete(),
  };
}
