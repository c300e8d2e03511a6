import { createRequiredContext } from './create-required-context';

import type { Runtime } from '@/lib/runtime/runtime';

export const [RuntimeContext, useRuntime] = createRequiredContext<Runtime>('RuntimeContext');
