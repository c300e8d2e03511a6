import { Stack } from '@/app/navigation/stack';

import { LicencesScreen } from './licences-screen';
import { PrivacyScreen } from './privacy-screen';
import { ReportedRepliesScreen } from './reported-replies-screen';
import { SettingsScreen } from './settings-screen';
import { WidgetHelpScreen } from './widget-help-screen';

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="WidgetHelp" component={WidgetHelpScreen} />
    <Stack.Screen name="ReportedReplies" component={ReportedRepliesScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Licences" component={LicencesScreen} />
  </>
);
