// expo-widgets bundles this file at build time with every other non-relative import emptied.
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import { targetStrings } from './strings';
import { buildHomeWidgetProps, buildShortcut, type HomeWidgetProps } from './widgetProps';
import { SESSION_KINDS } from '../shared/constants/sessionKinds';

type HomeWidgetLayout = (props: HomeWidgetProps, environment: WidgetEnvironment) => ReactElement;

/** Sets the image of every Home Screen widget. Null selects the default pond. */
export type UpdateWidgetImage = (snapshotUri: string | null) => void;

export function registerHomeWidgets(scheme: string, layout: HomeWidgetLayout): UpdateWidgetImage {
  const shortcutsByWidgetName = {
    BreatheWidget: [
      { ...buildShortcut(scheme, 'breathe'), title: targetStrings.shortcutTitles.breathe },
    ],
    PondWidget: SESSION_KINDS.map((kind) => buildShortcut(scheme, kind)),
  };
  const widgets = Object.entries(shortcutsByWidgetName).map(([name, shortcuts]) => {
    const props = buildHomeWidgetProps(scheme, shortcuts);
    return { props, widget: createWidget(name, layout, props) };
  });

  return (snapshotUri) => {
    for (const { props, widget } of widgets) {
      widget.updateSnapshot(snapshotUri === null ? props : { ...props, snapshotUri });
    }
  };
}
