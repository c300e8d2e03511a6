import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackRoutes } from '@/hooks/use-navigation';

export const Stack = createNativeStackNavigator<StackRoutes>();
