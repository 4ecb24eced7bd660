import { HomeWidgetLayout } from './android/HomeWidgetLayout';
import { registerHomeWidgets, type UpdateWidgetImage } from './registerHomeWidgets';

export function registerWidgets(scheme: string): UpdateWidgetImage {
  return registerHomeWidgets(scheme, HomeWidgetLayout);
}
