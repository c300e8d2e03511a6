import { Stack } from '@/app/navigation/stack';

import { ChatMediaScreen } from './chat-media';
import { CleanResultScreen } from './clean-result';
import { DuplicatesScreen } from './duplicates';
import { ExcludedDirectoriesScreen } from './excluded-directories';
import { FilesOfTypeScreen } from './files-of-type';
import { SuggestedFilesScreen } from './suggested-files';
import { UnusedAppsScreen } from './unused-apps';

export const cleanScreens = (
  <>
    <Stack.Screen name="Duplicates" component={DuplicatesScreen} />
    <Stack.Screen name="SuggestedFiles" component={SuggestedFilesScreen} />
    <Stack.Screen name="FilesOfType" component={FilesOfTypeScreen} />
    <Stack.Screen name="ChatMedia" component={ChatMediaScreen} />
    <Stack.Screen name="UnusedApps" component={UnusedAppsScreen} />
    <Stack.Screen name="ExcludedDirectories" component={ExcludedDirectoriesScreen} />
    <Stack.Screen name="CleanResult" component={CleanResultScreen} />
  </>
);
