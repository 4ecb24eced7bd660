import { createWidget } from 'expo-widgets';

import { HomeWidgetLayout } from './ios/HomeWidgetLayout';
import { LockScreenWidgetLayout } from './ios/LockScreenWidgetLayout';
import { registerHomeWidgets, type UpdateWidgetImage } from './registerHomeWidgets';
import { buildShortcut } from './widgetProps';

export function registerWidgets(scheme: string): UpdateWidgetImage {
  createWidget('BreatheLockScreenWidget', LockScreenWidgetLayout, buildShortcut(scheme, 'breathe'));
  createWidget('FocusLockScreenWidget', LockScreenWidgetLayout, buildShortcut(scheme, 'focus'));
  return registerHomeWidgets(scheme, HomeWidgetLayout);
}
