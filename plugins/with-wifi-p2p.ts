import fs from 'node:fs';
import nodePath from 'node:path';

import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

function readGradlePluginVersion(projectRoot: string): string {
  const packagePath = require.resolve('react-native/package.json', { paths: [projectRoot] });
  const catalogPath = nodePath.join(nodePath.dirname(packagePath), 'gradle/libs.versions.toml');
  const version = fs.readFileSync(catalogPath, 'utf8').match(/^agp = "(.+)"$/m)?.[1];
  if (!version) throw new Error(`${catalogPath} has no agp version`);
  return version;
}

/**
 * react-native-wifi-p2p puts Android Gradle Plugin 4.2.2 on its class path, next to the one that `gradleBuildTools`
 * names. Naming the app's own version makes Gradle resolve both to that.
 */
const withWifiP2p: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'gradleBuildTools',
      `com.android.tools.build:gradle:${readGradlePluginVersion(modConfig.modRequest.projectRoot)}`,
    );
    return modConfig;
  });

export default withWifiP2p;
