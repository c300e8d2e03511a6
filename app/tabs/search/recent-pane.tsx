import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FILE_APPEARANCES } from '@/components/files/file-appearance';
import type { FileSelection } from '@/components/files/use-file-selection';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useHasCompactHeight } from '@/hooks/use-compact-height';
import { useFileTotals, type FileSearchResult } from '@/hooks/use-file-search';
import { useFormatters } from '@/hooks/use-locale';
import { useStackNavigation } from '@/hooks/use-navigation';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';

import { MatchList } from './match-list';

function PdfFinderCard({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const { formatBytes } = useFormatters();
  const totals = useFileTotals({ filters: { ...EMPTY_FILTERS, types: ['pdf'] } });
  return (
    <Card label={t('pdfFinder')} onPress={onPress} style={styles.card}>
      <IconTile {...FILE_APPEARANCES.pdf} size={40} />
      <Column isFlexible>
        <Text variant="subheading">{t('pdfFinder')}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {totals?.fileCount
            ? `${t('common:fileCount', { count: totals.fileCount })} · ${formatBytes(totals.totalBytes)}`
            : t('pdfFinderHint')}
        </Text>
      </Column>
      <Icon name="chevron-right" color="onSurfaceVariant" />
    </Card>
  );
}

interface RecentPaneProps {
  result: FileSearchResult;
  selection: FileSelection;
  onFindPdfs(): void;
}

export function RecentPane({ result, selection, onFindPdfs }: RecentPaneProps): ReactElement {
  const { t } = useTranslation('search');
  const navigation = useStackNavigation();
  // The PDF chip does the same as the card, without taking the height of a row.
  const hasCompactHeight = useHasCompactHeight();
  return (
    <MatchList
      result={result}
      selection={selection}
      hasDateSections
      header={hasCompactHeight ? undefined : <PdfFinderCard onPress={onFindPdfs} />}
      empty={
        <EmptyState
          icon="schedule"
          accent="cyan"
          title={t('noRecentTitle')}
          message={t('noRecentMessage')}
          action={{ label: t('browseFiles'), onPress: () => navigation.popTo('Tabs', { screen: 'Browse' }) }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.md,
    marginTop: SPACING.md,
    padding: SPACING.sm,
  },
});
