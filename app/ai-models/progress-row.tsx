import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

interface ProgressRowProps {
  ratio: number;
  label: string;
  caption: string;
  button?: ButtonProps;
}

export function ProgressRow({ ratio, label, caption, button }: ProgressRowProps): ReactElement {
  return (
    <Row gap="ms">
      <Column gap="xs" isFlexible>
        <ProgressBar ratio={ratio} label={label} />
        <Text variant="caption" color="onSurfaceVariant">
          {caption}
        </Text>
      </Column>
      {button && <Button variant="outlined" {...button} />}
    </Row>
  );
}
