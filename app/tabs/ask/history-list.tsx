import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmClearHistory } from '@/components/ask/use-confirm-clear-history';
import { useFormatIntent } from '@/components/requests/use-format-intent';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { FullBleed } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDeleteQuery, useHistory } from '@/hooks/use-history';
import { useRunAction } from '@/hooks/use-run-action';
import type { RequestInput } from '@/hooks/use-submit-request';

const COLLAPSED_ENTRY_COUNT = 5;

interface HistoryListProps {
  onRerun(input: RequestInput): void;
  empty: ReactElement;
}

export function HistoryList({ onRerun, empty }: HistoryListProps): ReactElement | null {
  const { t } = useTranslation(['ask', 'common']);
  const { data: entries, isPending } = useHistory();
  const deleteQuery = useDeleteQuery();
  const confirmClearHistory = useConfirmClearHistory();
  const formatIntent = useFormatIntent();
  const runAction = useRunAction();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isPending) return null;
  if (!entries?.length) return empty;

  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  return (
    <Column>
      <SectionHeader title={t('history')} action={{ label: t('clear'), onPress: confirmClearHistory }} />
      <FullBleed>
        {visibleEntries.map(({ id, text, viaVoice, intent, fileCount, createdAt }) => (
          <ListRow
            key={id}
            title={text}
            leading={<Icon name={viaVoice ? 'mic-none' : 'history'} color="onSurfaceVariant" />}
            trailing={
              <Text variant="caption" color="onSurfaceVariant">
                {fileCount === null ? formatIntent(intent) : t('common:fileCount', { count: fileCount })}
              </Text>
            }
            control={
              <IconButton
                icon="close"
                color="onSurfaceVariant"
                label={t('common:removeItem', { label: text })}
                onPress={() => runAction(() => deleteQuery(id))}
              />
            }
            onPress={() => onRerun({ id, text, viaVoice, createdAt })}
          />
        ))}
      </FullBleed>
      {visibleEntries.length < entries.length && (
        <Button variant="text" label={t('common:seeAll')} onPress={() => setIsExpanded(true)} />
      )}
    </Column>
  );
}
