import type { ReactElement } from 'react';

import { FileResult } from './file-result';

import type { StackScreenProps } from '@/hooks/use-navigation';

export function ResultScreen({ route }: StackScreenProps<'Result'>): ReactElement {
  const { query } = route.params;
  return <FileResult query={query} />;
}
