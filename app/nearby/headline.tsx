import type { ReactElement } from 'react';

import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

/** The words below a picture. A screen reader announces them when the state changes. */
export function Headline({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column gap="ms" aria-live="polite">
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text isCentered color="onSurfaceVariant">
        {message}
      </Text>
    </Column>
  );
}
