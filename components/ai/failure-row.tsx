import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

interface FailureRowProps {
  message: string;
  icon?: IconName;
  /** Left out when another attempt cannot succeed. */
  onRetry?(): void;
  otherButton?: ButtonProps;
}

/** Retry wraps below a long message. */
export function FailureRow({ message, icon = 'error-outline', onRetry, otherButton }: FailureRowProps): ReactElement {
  const { t } = useTranslation();
  const retryButton = onRetry && { label: t('retry'), onPress: onRetry };
  return (
    <>
      <Row gap="ms" justify="flex-end" wraps aria-live="polite">
        <Row gap="ms" style={styles.cause}>
          <Icon name={icon} color="error" />
          <Text variant="label" color="error" style={styles.message}>
            {message}
          </Text>
        </Row>
        {retryButton && !otherButton && <Button {...retryButton} />}
      </Row>
      {retryButton && otherButton && <ButtonRow buttons={[otherButton, retryButton]} />}
    </>
  );
}

const styles = StyleSheet.create({ cause: { flexGrow: 1, maxWidth: '100%' }, message: { flexShrink: 1 } });
