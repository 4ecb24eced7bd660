import { withPlugins } from 'expo/config-plugins';
import configureWidgets from 'expo-widgets/plugin';

import type { VariantPlugin } from './VariantPlugin';
import { withAndroidWidgetResources, withIosWidgetResources } from './withWidgetResources';
import { APP_VARIANTS } from '../shared/constants/appVariants';
import { targetStrings } from '../targets/strings';

const LOCK_SCREEN_FAMILIES = [
  'accessoryCircular',
  'accessoryRectangular',
  'accessoryInline',
] as const;

/** Android's minimum size in dp for 2 and for 4 launcher cells. */
const TWO_CELLS_DP = 110;
const FOUR_CELLS_DP = 250;

/** Declares the widgets. Their names match those in targets/registerWidgets. */
const withSessionWidgets: VariantPlugin = (config, variantName) => {
  const { applicationId } = APP_VARIANTS[variantName];
  const initialLayout = `./targets/initialLayouts/${variantName}.ts`;
  const homeScreen = { initialLayout, contentMarginsDisabled: true };
  const lockScreen = { initialLayout, supportedFamilies: [...LOCK_SCREEN_FAMILIES] };
  const twoRows = { initialLayout, minHeight: TWO_CELLS_DP, targetCellHeight: 2 };

  return withPlugins(config, [
    // Mods run in reverse order of registration, and this one needs the extension's target.
    withIosWidgetResources,
    withAndroidWidgetResources,
    configureWidgets({
      bundleIdentifier: `${applicationId}.widgets`,
      groupIdentifier: `group.${applicationId}`,
      enableAndroid: true,
      widgets: [
        {
          name: 'BreatheWidget',
          displayName: targetStrings.shortcutTitles.breathe,
          description: targetStrings.breatheWidgetDescription,
          ios: { ...homeScreen, supportedFamilies: ['systemSmall'] },
          android: { ...twoRows, minWidth: TWO_CELLS_DP, targetCellWidth: 2 },
        },
        {
          name: 'PondWidget',
          displayName: targetStrings.pondWidgetName,
          description: targetStrings.pondWidgetDescription,
          ios: { ...homeScreen, supportedFamilies: ['systemMedium'] },
          android: { ...twoRows, minWidth: FOUR_CELLS_DP, targetCellWidth: 4 },
        },
        {
          name: 'BreatheLockScreenWidget',
          displayName: targetStrings.sessionKinds.breathe,
          description: targetStrings.breatheWidgetDescription,
          ios: lockScreen,
          android: null,
        },
        {
          name: 'FocusLockScreenWidget',
          displayName: targetStrings.sessionKinds.focus,
          description: targetStrings.focusWidgetDescription,
          ios: lockScreen,
          android: null,
        },
      ],
    }),
  ]);
};

export default withSessionWidgets;
