import fs from 'node:fs';
import path from 'node:path';

import {
  IOSConfig,
  withDangerousMod,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { DEFAULT_IMAGE_NAME } from '../targets/resources';

const DEFAULT_IMAGE_PATH = 'assets/art/widget-default.jpg';
const DEFAULT_IMAGE_FILE_NAME = `${DEFAULT_IMAGE_NAME}.jpg`;

/** The name that expo-widgets gives the extension's target, group and directory. */
const EXTENSION_NAME = 'ExpoWidgetsTarget';
const ASSET_CATALOG_NAME = 'WidgetAssets.xcassets';

/** Gives the iOS widget extension the default pond and its own privacy manifest. */
export const withIosWidgetResources: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const sourceDirectory = path.join(projectRoot, 'targets/ios/resources');
    const extensionDirectory = path.join(platformProjectRoot, EXTENSION_NAME);
    const imageSetPath = path.join(ASSET_CATALOG_NAME, `${DEFAULT_IMAGE_NAME}.imageset`);
    fs.cpSync(sourceDirectory, extensionDirectory, { recursive: true });
    fs.copyFileSync(
      path.join(projectRoot, DEFAULT_IMAGE_PATH),
      path.join(extensionDirectory, imageSetPath, DEFAULT_IMAGE_FILE_NAME),
    );

    const project = modConfig.modResults;
    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, EXTENSION_NAME);
    const buildPhases: { comment?: string }[] = target.buildPhases;
    if (!buildPhases.some(({ comment }) => comment === 'Resources')) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    }
    for (const filepath of fs.readdirSync(sourceDirectory)) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        project,
        targetUuid,
        filepath,
        groupName: EXTENSION_NAME,
        isBuildFile: true,
      });
    }
    return modConfig;
  });

/** Gives the Android app the default pond, and the icons of its widgets and shortcuts. */
export const withAndroidWidgetResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res');
      fs.cpSync(path.join(projectRoot, 'targets/android/res'), resourceDirectory, {
        recursive: true,
      });
      fs.cpSync(
        path.join(projectRoot, DEFAULT_IMAGE_PATH),
        path.join(resourceDirectory, 'drawable-nodpi', DEFAULT_IMAGE_FILE_NAME),
      );
      return modConfig;
    },
  ]);
