import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Illustration } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { LIGHT_THEME, SPACING } from '@/constants/theme';
import { createI18n } from '@/lib/i18n/create-i18n';
import { createFormatters } from '@/lib/i18n/formatters';

/** Shown when the runtime cannot be created, so it uses the system locale and no provider. */
export function StartupFailure({ error }: { error: unknown }): ReactElement {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  const i18n = createI18n(locale);
  return (
    <Column isFlexible gap="ms" justify="center" style={styles.screen}>
      <Illustration icon="inventory-2" accent="orange" cornerIcon="priority-high" />
      <Text role="heading" variant="title" isCentered>
        {i18n.t('errorTitle')}
      </Text>
      <Text color="onSurfaceVariant" isCentered>
        {`${createFormatters(i18n, locale).formatError(error)} ${i18n.t('filesAreSafe')}`}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ screen: { padding: SPACING.lg, backgroundColor: LIGHT_THEME.colors.background } });
