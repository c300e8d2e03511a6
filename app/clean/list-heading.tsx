import type { ReactElement } from 'react';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

interface ListHeadingProps {
  countLabel: string;
  sizeLabel: string;
  /** One sentence on what the items are. */
  message?: string;
}

export function ListHeading({ countLabel, sizeLabel, message }: ListHeadingProps): ReactElement {
  return (
    <Column>
      <Row gap="sm" align="baseline" wraps>
        <Text role="heading" variant="title">
          {countLabel}
        </Text>
        <Text variant="label" color="onSurfaceVariant">
          {sizeLabel}
        </Text>
      </Row>
      {message !== undefined && (
        <Text variant="caption" color="onSurfaceVariant">
          {message}
        </Text>
      )}
    </Column>
  );
}
