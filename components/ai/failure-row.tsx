import type { ReactElement } from 'react';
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
}

export function FailureRow({ message, icon = 'error-outline', onRetry }: FailureRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="ms" aria-live="polite">
      <Icon name={icon} color="error" />
      <Text variant="label" color="error" style={styles.message}>
        {message}
      </Text>
      <Button label={t('retry')} onPress={onRetry} />
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
