import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_TITLE_FONT_SCALE, TopBar } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Spinner } from '@/components/ui/spinner';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-locale';
import { sumBy } from '@/lib/collections';

import type { FileSelection } from './use-file-selection';

/** The `header` of a Screen while `selection` is active. */
export function SelectionHeader({ selection }: { selection: FileSelection }): ReactElement {
  const { t } = useTranslation('fileActions');
  const { formatBytes } = useFormatters();
  const { selectedFiles, clearSelection, selectAll, isSelectingAll } = selection;
  // A listing does not know the size of a directory, so a total would be too small.
  const hasDirectory = selectedFiles.some((file) => file.isDirectory);
  return (
    <TopBar isHighlighted>
      <Row isFlexible style={styles.bar}>
        <IconButton icon="close" label={t('clearSelection')} onPress={clearSelection} />
        <Row isFlexible wraps align="baseline" aria-live="polite" style={styles.title}>
          <Text testID="header-title" role="heading" variant="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {t('selectedCount', { count: selectedFiles.length })}
          </Text>
          {!hasDirectory && (
            <Text
              testID="header-title"
              variant="labelStrong"
              color="onSurfaceVariant"
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {formatBytes(sumBy(selectedFiles, (file) => file.sizeBytes))}
            </Text>
          )}
        </Row>
        {isSelectingAll ? (
          <View style={styles.spinner}>
            <Spinner />
          </View>
        ) : (
          <IconButton icon="select-all" label={t('selectAll')} onPress={selectAll} />
        )}
      </Row>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.xs },
  spinner: { width: TOUCH_TARGET_SIZE },
  title: { columnGap: SPACING.sm, padding: SPACING.xs },
});
