import fs from 'node:fs/promises';
import nodePath from 'node:path';

import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** On Android 12 and later, allowBackup=false does not stop device-to-device transfer of the database. */
const withDataExtractionRules: ConfigPlugin = (config) => {
  const configWithRules = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const xmlDirectory = nodePath.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(xmlDirectory, { recursive: true });
      await fs.writeFile(nodePath.join(xmlDirectory, `${RESOURCE_NAME}.xml`), RULES_XML);
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};

export default withDataExtractionRules;
