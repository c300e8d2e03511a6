import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileRow } from '@/components/files/file-row';
import { useFormatParentName } from '@/components/files/use-file-description';
import type { FileSelection } from '@/components/files/use-file-selection';
import { NotificationNotice } from '@/components/operations/notification-notice';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { LongList } from '@/components/ui/long-list';
import { Padded } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-locale';
import { REMINDER_LEAD_DAYS } from '@/lib/trash/expiry-reminder';
import { getTrashedFile, type TrashItem } from '@/lib/trash/trash-item';
import type { TrashListing } from '@/lib/trash/trash-listing';

import type { TrashActions } from './use-trash-actions';

interface TrashListProps {
  listing: TrashListing;
  selection: FileSelection;
  actions: TrashActions;
}

function SummaryCard({ listing: { items, sizeBytes }, selection, actions }: TrashListProps): ReactElement {
  const { t } = useTranslation('trash');
  const { formatBytes } = useFormatters();
  return (
    <Padded>
      <Card variant="primary">
        <Column gap="xs">
          <Row gap="sm" align="baseline" wraps accessible>
            <Text variant="headline">{formatBytes(sizeBytes)}</Text>
            <Text color="onSurfaceVariant">{t('summary', { count: items.length })}</Text>
          </Row>
          <Text variant="caption" color="onSurfaceVariant">
            {t('retentionNote')}
          </Text>
        </Column>
        <Button
          label={t('emptyTrash')}
          icon="delete-forever"
          isDisabled={selection.isActive}
          variant="outlined"
          onPress={() => actions.deleteItems(items, t('emptyTrashTitle'))}
        />
      </Card>
      <NotificationNotice text={t('remindersOff')} />
    </Padded>
  );
}

export function TrashList({ listing, selection, actions }: TrashListProps): ReactElement {
  const { t } = useTranslation(['trash', 'common']);
  const { formatBytes } = useFormatters();
  const formatParentName = useFormatParentName();

  function renderHeader(dayCount: number): ReactElement {
    const badge = dayCount <= REMINDER_LEAD_DAYS && <Badge label={t('expiresSoon')} accent="red" />;
    return <SectionHeader isInList title={t('daysLeft', { count: dayCount })} control={badge} />;
  }

  function renderItem(item: TrashItem): ReactElement {
    const file = getTrashedFile(item);
    const facts = [formatParentName(item.originalPath), formatBytes(item.sizeBytes)];
    if (item.isDirectory) facts.push(t('common:fileCount', { count: item.fileCount }));
    const showMenu = (): void => void actions.showItemMenu(item);
    return (
      <FileRow
        file={file}
        subtitle={facts.join(' · ')}
        isSelected={selection.isActive ? selection.isSelected(file) : undefined}
        onOpen={showMenu}
        onShowMenu={showMenu}
        onToggle={selection.toggleFile}
      />
    );
  }

  return (
    <LongList
      items={listing.rows}
      getKey={(row) => (typeof row === 'number' ? String(row) : row.id)}
      getItemType={(row) => typeof row}
      renderItem={(row) => (typeof row === 'number' ? renderHeader(row) : renderItem(row))}
      ListHeaderComponent={<SummaryCard listing={listing} selection={selection} actions={actions} />}
    />
  );
}
