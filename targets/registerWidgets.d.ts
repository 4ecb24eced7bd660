import type { UpdateWidgetImage } from './registerHomeWidgets';

/** Stores the platform's widget layouts, with links that use `scheme`. */
export function registerWidgets(scheme: string): UpdateWidgetImage;
