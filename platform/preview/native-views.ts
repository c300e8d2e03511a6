import type { NativeViews } from '@/contexts/native-views';

export const androidViews: NativeViews = {};
