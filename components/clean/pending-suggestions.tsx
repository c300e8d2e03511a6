import type { ReactElement } from 'react';

import { FullBleed } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';

import { ScanProgress } from './scan-progress';

export function PendingSuggestions(): ReactElement {
  return (
    <>
      <ScanProgress />
      <FullBleed>
        <SkeletonRows rowCount={4} />
      </FullBleed>
    </>
  );
}
