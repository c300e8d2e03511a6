import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

interface FailureRowProps {
  message: string;
  icon?: IconName;
  onRetry(): void;
  /** Another button, placed before Retry. */
  children?: ReactNode;
}

/** The buttons wrap below a long message. */
export function FailureRow({ message, icon = 'error-outline', onRetry, children }: FailureRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="ms" justify="flex-end" wraps aria-live="polite">
      <Row gap="ms" style={styles.cause}>
        <Icon name={icon} color="error" />
        <Text variant="label" color="error" style={styles.message}>
          {message}
        </Text>
      </Row>
      {children}
      <Button label={t('retry')} onPress={onRetry} />
    </Row>
  );
}

const styles = StyleSheet.create({ cause: { flexGrow: 1, maxWidth: '100%' }, message: { flexShrink: 1 } });
