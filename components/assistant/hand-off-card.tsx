import type { ReactElement, ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import type { ButtonProps } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-locale';
import { hasErrorCode } from '@/lib/errors';

export const HAND_OFF_TILE_SIZE = 60;

interface HandOffCardProps {
  /** The app that takes the task, where the screen's title does not say it: "WhatsApp". */
  appLabel?: string;
  /** What has happened, such as "Opened". */
  doneLabel: string | false;
  leading: ReactNode;
  title: string;
  /** Sets `title`, a time or a duration, in large type. */
  isFigure?: boolean;
  subtitle?: string;
  error: Error | null;
  /** Replaces the general message of `activity_not_found`. */
  missingAppText?: string;
  buttons: ButtonProps[];
  children?: ReactNode;
}

/** Says what was passed to another app, or why that failed. */
export function HandOffCard(props: HandOffCardProps): ReactElement {
  const { appLabel, doneLabel, leading, title, isFigure, subtitle, error, missingAppText, buttons, children } = props;
  const { formatError } = useFormatters();
  const errorText = hasErrorCode(error, 'activity_not_found') ? missingAppText : undefined;
  return (
    <Card variant="primary">
      <Row gap="md">
        {leading}
        <Column isFlexible gap="xs">
          <Row gap="sm" aria-live="polite" wraps>
            {doneLabel && <Badge label={doneLabel} accent="green" />}
            {appLabel && (
              <Text variant="overline" color="onSurfaceVariant">
                {appLabel}
              </Text>
            )}
          </Row>
          <Text role="heading" variant={isFigure ? 'headline' : 'leadStrong'} numberOfLines={4}>
            {title}
          </Text>
          {Boolean(subtitle) && <Text color="onSurfaceVariant">{subtitle}</Text>}
        </Column>
      </Row>
      {children}
      {error && <Notice icon="error-outline" text={errorText ?? formatError(error)} />}
      <ButtonRow buttons={buttons} />
    </Card>
  );
}
