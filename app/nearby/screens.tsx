import { Stack } from '@/app/navigation/stack';

import { NearbyFilePickerScreen } from './file-picker-screen';
import { NearbyShareScreen } from './nearby-share-screen';
import { SharedFilesScreen } from './shared-files-screen';

export const nearbyScreens = (
  <>
    <Stack.Screen name="NearbyShare" component={NearbyShareScreen} />
    <Stack.Screen name="NearbyFilePicker" component={NearbyFilePickerScreen} />
    <Stack.Screen name="SharedFiles" component={SharedFilesScreen} />
  </>
);
