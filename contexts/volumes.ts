import type { Volume } from '@/lib/volumes/volume';

import { createRequiredContext } from './create-required-context';

export const [VolumesContext, useVolumesContext] = createRequiredContext<Volume[]>('VolumesContext');
