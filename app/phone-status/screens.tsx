import { Stack } from '@/app/navigation/stack';

import { PhoneStatusScreen } from './index';

export const phoneStatusScreens = <Stack.Screen name="PhoneStatus" component={PhoneStatusScreen} />;
