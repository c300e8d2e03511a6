import { AndroidConfig, withAndroidManifest, withProjectBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const SERVICE_NAME = 'app.notifee.core.ForegroundService';

// Notifee's own build script adds this repository too late under Gradle's configuration on demand, which Expo uses.
// It asks for any version, so without exclusiveContent Gradle also queries JitPack and fails when that times out.
const REPOSITORY_BLOCK = `
allprojects {
  repositories {
    exclusiveContent {
      forRepository { maven { url = "$rootDir/../node_modules/@notifee/react-native/android/libs" } }
      filter { includeGroup 'app.notifee' }
    }
  }
}
`;

/** Notifee declares a shortService, which Android 14 stops after about three minutes. */
export function declareDataSyncService(manifest: AndroidConfig.Manifest.AndroidManifest): void {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const attributes = {
    'android:name': SERVICE_NAME,
    'android:foregroundServiceType': 'dataSync',
    'tools:replace': 'android:foregroundServiceType',
  };
  const otherServices = (application.service ?? []).filter((service) => service.$['android:name'] !== SERVICE_NAME);
  application.service = [...otherServices, { $: attributes }];
  AndroidConfig.Manifest.ensureToolsAvailable(manifest);
}

const withNotifee: ConfigPlugin = (config) => {
  const configWithService = withAndroidManifest(config, (manifestConfig) => {
    declareDataSyncService(manifestConfig.modResults);
    return manifestConfig;
  });
  return withProjectBuildGradle(configWithService, (gradleConfig) => {
    const { modResults } = gradleConfig;
    if (!modResults.contents.includes(REPOSITORY_BLOCK)) modResults.contents += REPOSITORY_BLOCK;
    return gradleConfig;
  });
};

export default withNotifee;
