import type { ReactElement, ReactNode } from 'react';

import type { ButtonProps } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { IconTile, type IconTileProps } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

interface ReplyCardProps extends Pick<IconTileProps, 'icon' | 'accent'> {
  variant?: 'primary' | 'dashed' | 'error';
  title: string;
  message?: string;
  buttons?: ButtonProps[];
  children?: ReactNode;
}

/** A reply that asks for something or explains why nothing happened. */
export function ReplyCard(props: ReplyCardProps): ReactElement {
  const { variant = 'primary', icon, accent, title, message, buttons, children } = props;
  return (
    <Card variant={variant}>
      <Row gap="ms" align={message ? 'flex-start' : 'center'}>
        <IconTile icon={icon} accent={accent} />
        <Column isFlexible gap="xs">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {Boolean(message) && <Text color="onSurfaceVariant">{message}</Text>}
        </Column>
      </Row>
      {children}
      {buttons && <ButtonRow buttons={buttons} />}
    </Card>
  );
}
