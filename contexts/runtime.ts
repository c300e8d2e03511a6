import type { Runtime } from '@/lib/runtime/runtime';

import { createRequiredContext } from './create-required-context';

export const [RuntimeContext, useRuntime] = createRequiredContext<Runtime>('RuntimeContext');
