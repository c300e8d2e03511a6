import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useTextPreview } from '@/hooks/use-file-previews';
import { useFormatters } from '@/hooks/use-locale';
import type { FileInfo } from '@/lib/files/file-info';
import { MAX_TEXT_PREVIEW_BYTES } from '@/lib/preview/text-preview';

import { FailedPreview } from './preview-states';

export function TextView({ file }: { file: FileInfo }): ReactElement {
  const { t } = useTranslation('preview');
  const { formatBytes } = useFormatters();
  const { data: preview, error } = useTextPreview(file);
  if (error) return <FailedPreview path={file.path} error={error} />;
  if (!preview) return <SkeletonRows />;
  const truncationNotice = (
    <View style={styles.notice}>
      <Notice icon="info-outline" text={t('textTruncated', { size: formatBytes(MAX_TEXT_PREVIEW_BYTES) })} />
    </View>
  );
  return (
    <FlashList
      data={preview.blocks}
      renderItem={({ item }) => <Text selectable>{item}</Text>}
      ListHeaderComponent={preview.isTruncated ? truncationNotice : null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.md }, notice: { paddingBottom: SPACING.md } });
