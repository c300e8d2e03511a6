import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';

/** Repeats the request above its result. */
export function RequestBox({ text, onEdit }: { text: string; onEdit(text: string): void }): ReactElement {
  const { t } = useTranslation('result');
  const styles = useStyles();
  return (
    <Touchable aria-label={t('editRequest', { text })} onPress={() => onEdit(text)} style={styles.box}>
      <Text variant="label" numberOfLines={3} style={styles.text}>
        {text}
      </Text>
      <Icon name="edit" size={20} color="onSurfaceVariant" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    padding: SPACING.ms,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1 },
}));
