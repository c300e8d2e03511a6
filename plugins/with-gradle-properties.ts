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

function createProperties(projectRoot: string): Record<string, string> {
  return {
    // The template allows 512 MB of Metaspace, which Android Lint can exhaust in a release build of this many modules.
    'org.gradle.jvmargs': '-Xmx4g -XX:MaxMetaspaceSize=1536m',
    // The prebuilt libraries of llama.rn lack the changes in library-patches.ts.
    rnllamaBuildFromSource: 'true',
    // react-native-wifi-p2p puts this on its class path beside Android Gradle Plugin 4.2.2, and Gradle takes the newer.
    gradleBuildTools: `com.android.tools.build:gradle:${readGradlePluginVersion(projectRoot)}`,
  };
}

const withAppGradleProperties: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    for (const [name, value] of Object.entries(createProperties(modConfig.modRequest.projectRoot))) {
      modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        modConfig.modResults,
        name,
        value,
      );
    }
    return modConfig;
  });

export default withAppGradleProperties;
