import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  withStringsXml,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

import type { VariantPlugin } from './VariantPlugin';
import { APP_VARIANTS } from '../shared/constants/appVariants';
import { buildLinkUrl } from '../shared/constants/links';
import { SESSION_KINDS } from '../shared/constants/sessionKinds';
import { SYMBOL_NAMES } from '../targets/resources';
import { targetStrings } from '../targets/strings';

const SHORTCUTS_META_DATA = {
  'android:name': 'android.app.shortcuts',
  'android:resource': '@xml/shortcuts',
};

/** An item's type is its URL, which expo-quick-actions reports as the action's `id`. */
const withIosShortcutItems: VariantPlugin = (config, variantName) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIApplicationShortcutItems = SESSION_KINDS.map((kind) => ({
      UIApplicationShortcutItemType: buildLinkUrl(APP_VARIANTS[variantName].schemes[0], kind),
      UIApplicationShortcutItemTitle: targetStrings.shortcutTitles[kind],
      UIApplicationShortcutItemIconSymbolName: SYMBOL_NAMES[kind],
    }));
    return modConfig;
  });

const withAndroidShortcutLabels: ConfigPlugin = (config) =>
  withStringsXml(config, (modConfig) => {
    const items = SESSION_KINDS.map((kind) =>
      AndroidConfig.Resources.buildResourceItem({
        name: `shortcut_${kind}`,
        value: targetStrings.shortcutTitles[kind],
      }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });

const withAndroidShortcutsFile: VariantPlugin = (config, variantName) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { applicationId, schemes } = APP_VARIANTS[variantName];
      const shortcut = SESSION_KINDS.map((kind) => ({
        $: {
          'android:shortcutId': kind,
          'android:icon': `@drawable/shortcut_${kind}`,
          'android:shortcutShortLabel': `@string/shortcut_${kind}`,
        },
        intent: {
          $: {
            'android:action': 'android.intent.action.VIEW',
            'android:data': buildLinkUrl(schemes[0], kind),
            'android:targetPackage': applicationId,
            'android:targetClass': `${applicationId}.MainActivity`,
          },
        },
      }));
      const namespace = { 'xmlns:android': 'http://schemas.android.com/apk/res/android' };
      await XML.writeXMLAsync({
        path: path.join(
          modConfig.modRequest.platformProjectRoot,
          'app/src/main/res/xml/shortcuts.xml',
        ),
        xml: { shortcuts: { $: namespace, shortcut } },
      });
      return modConfig;
    },
  ]);

const withAndroidShortcutsMetaData: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    Object.assign(activity, { 'meta-data': [{ $: SHORTCUTS_META_DATA }] });
    return modConfig;
  });

/**
 * Declares the app icon's actions statically, so they exist before the first launch. On Android
 * each is a plain link: expo-quick-actions loses an action that arrives while a task is restored.
 */
const withQuickActions: VariantPlugin = (config, variantName) =>
  withPlugins(config, [
    [withIosShortcutItems, variantName],
    withAndroidShortcutLabels,
    [withAndroidShortcutsFile, variantName],
    withAndroidShortcutsMetaData,
  ]);

export default withQuickActions;
