import type { ReactElement } from 'react';

import { TabBar } from '@/components/tab-bar';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';

export function MoreScreen(): ReactElement {
  return (
    <Screen header={<TabBar />}>
      <SkeletonRows />
    </Screen>
  );
}
