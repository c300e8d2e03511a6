import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { DARK_THEME, LIGHT_THEME } from '../constants/theme';

const ATTRIBUTE_NAME = 'colorAccent';

function createColorPlugin(withColors: typeof withAndroidColors, value: string): ConfigPlugin {
  return (config) =>
    withColors(config, (modConfig) => {
      modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
        name: ATTRIBUTE_NAME,
        value,
      });
      return modConfig;
    });
}

const withThemeAttribute: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: ATTRIBUTE_NAME,
      value: `@color/${ATTRIBUTE_NAME}`,
    });
    return modConfig;
  });

/** Colours the views that Android draws itself, such as selection handles and the date picker. They default to teal. */
const withAccentColor: ConfigPlugin = (config) =>
  withPlugins(config, [
    createColorPlugin(withAndroidColors, LIGHT_THEME.colors.primary),
    createColorPlugin(withAndroidColorsNight, DARK_THEME.colors.primary),
    withThemeAttribute,
  ]);

export default withAccentColor;
