import type { ReactElement } from 'react';

import { IconTile, type IconTileProps } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

export function Explanation({
  title,
  text,
  ...tileProps
}: IconTileProps & { title: string; text: string }): ReactElement {
  return (
    <Row gap="ms" align="flex-start">
      <IconTile {...tileProps} size={40} />
      <Column isFlexible>
        <Text role="heading" variant="labelStrong">
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {text}
        </Text>
      </Column>
    </Row>
  );
}
