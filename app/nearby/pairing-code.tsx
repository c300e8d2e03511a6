import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { ACCENT_COLORS, BORDER_WIDTH, ON_ACCENT_COLOR, RADIUS, SPACING } from '@/constants/theme';

export function PairingCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('nearby');
  const digits = [...code];
  return (
    <Column gap="sm" align="center">
      <Row gap="sm" accessible role="img" aria-label={t('codeLabel', { digits: digits.join(' ') })}>
        {digits.map((digit, digitIndex) => (
          <View key={digitIndex} style={styles.digit}>
            <Text variant="headline" color="onAccent" isCentered>
              {digit}
            </Text>
          </View>
        ))}
      </Row>
      <Text variant="caption" color="onSurfaceVariant" isCentered>
        {t('codeHint')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  digit: {
    minWidth: 52,
    paddingVertical: SPACING.ms,
    borderWidth: BORDER_WIDTH.control,
    borderColor: ON_ACCENT_COLOR,
    borderRadius: RADIUS.control,
    backgroundColor: ACCENT_COLORS.yellow,
  },
});
