import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTrashRemovals } from '@/components/clean/use-trash-removals';
import { Button } from '@/components/ui/button';
import { Padded } from '@/components/ui/screen';
import { BORDER_WIDTH } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { useFormatters } from '@/hooks/use-locale';
import type { Removal } from '@/lib/cleaner/duplicate-review';
import { sumBy } from '@/lib/collections';

export function Footer({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <Padded>{children}</Padded>
    </View>
  );
}

export function TrashFooter({ removals, onStart }: { removals: Removal[]; onStart?(): void }): ReactElement {
  const { t } = useTranslation('clean');
  const { formatBytes } = useFormatters();
  const trashRemovals = useTrashRemovals();
  const size = formatBytes(sumBy(removals, ({ file }) => file.sizeBytes));
  return (
    <Footer>
      <Button
        icon="delete-outline"
        label={removals.length > 0 ? `${t('trashFiles', { count: removals.length })} · ${size}` : t('nothingSelected')}
        isDisabled={removals.length === 0}
        onPress={() => trashRemovals(removals, onStart)}
      />
    </Footer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { borderTopWidth: BORDER_WIDTH.rule, borderColor: colors.outline, backgroundColor: colors.background },
}));
