import { PhoneStatusScreen } from './index';

import { Stack } from '@/app/navigation/stack';

export const phoneStatusScreens = <Stack.Screen name="PhoneStatus" component={PhoneStatusScreen} />;
