import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { usePrompts } from '@/components/ui/prompts';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Row } from '@/components/ui/stack';
import { useRuntime } from '@/contexts/runtime';
import { useChatSearches } from '@/hooks/use-cleaner';
import { useFileSearch } from '@/hooks/use-file-search';
import { useFormatters } from '@/hooks/use-locale';
import type { StackScreenProps } from '@/hooks/use-navigation';
import { useRunAction } from '@/hooks/use-run-action';
import type { ChatDirection } from '@/lib/cleaner/chat-media';
import { LARGEST_FIRST } from '@/lib/cleaner/cleaner';
import type { FileSearch, FileTotals } from '@/lib/file-index/file-search';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';
import type { FileType } from '@/lib/files/file-types';
import type { Volume } from '@/lib/volumes/volume';

import { FileReviewScreen } from './file-review-screen';
import { VolumeGate } from './volume-gate';

const CHAT_TYPES = ['image', 'video', 'audio', 'document'] as const satisfies FileType[];

interface ChatFilter {
  direction: ChatDirection;
  type: (typeof CHAT_TYPES)[number] | null;
  /** The first day of a month as YYYY-MM-DD. */
  firstDay: string | null;
}

type ChatSearches = Record<ChatDirection, FileSearch>;

function createSearch(searches: ChatSearches, { direction, type, firstDay }: ChatFilter): FileSearch {
  const before = firstDay && formatISO(addMonths(parseISO(firstDay), 1), { representation: 'date' });
  return { ...searches[direction], filters: { ...EMPTY_FILTERS, types: type ? [type] : [], after: firstDay, before } };
}

function FilterChips({
  searches,
  filter,
  onChange,
}: {
  searches: ChatSearches;
  filter: ChatFilter;
  onChange(filter: ChatFilter): void;
}): ReactElement {
  const { t } = useTranslation(['clean', 'common']);
  const { fileIndex } = useRuntime();
  const { formatBytes, formatMonth } = useFormatters();
  const { chooseOption } = usePrompts();
  const runAction = useRunAction();
  const describeTotals = ({ fileCount, totalBytes }: FileTotals): string =>
    `${t('common:fileCount', { count: fileCount })} · ${formatBytes(totalBytes)}`;
  const getMonthLabel = (firstDay: string): string => formatMonth(parseISO(firstDay).getTime());

  async function chooseType(): Promise<void> {
    const options = await Promise.all(
      CHAT_TYPES.map(async (type) => ({
        value: type,
        label: t(`common:type_${type}`),
        description: describeTotals(await fileIndex.countFiles(createSearch(searches, { ...filter, type }))),
      })),
    );
    onChange({ ...filter, type: (await chooseOption({ title: t('chatType'), options })) ?? null });
  }

  async function chooseMonth(): Promise<void> {
    const options = (await fileIndex.countFilesByMonth(createSearch(searches, filter))).map((month) => ({
      value: month.firstDay,
      label: getMonthLabel(month.firstDay),
      description: describeTotals(month),
    }));
    onChange({ ...filter, firstDay: (await chooseOption({ title: t('chatMonth'), options })) ?? null });
  }

  return (
    <Row gap="sm" wraps>
      {(['received', 'sent'] as const).map((direction) => (
        <Chip
          key={direction}
          label={t(`chat_${direction}`)}
          isSelected={filter.direction === direction}
          onPress={() => onChange({ ...filter, direction: filter.direction === direction ? 'all' : direction })}
        />
      ))}
      {filter.type ? (
        <Chip label={t(`common:type_${filter.type}`)} isRemovable onPress={() => onChange({ ...filter, type: null })} />
      ) : (
        <Chip label={t('chatType')} icon="expand-more" onPress={() => runAction(chooseType)} />
      )}
      {filter.firstDay ? (
        <Chip
          label={getMonthLabel(filter.firstDay)}
          isRemovable
          onPress={() => onChange({ ...filter, firstDay: null })}
        />
      ) : (
        <Chip label={t('chatMonth')} icon="expand-more" onPress={() => runAction(chooseMonth)} />
      )}
    </Row>
  );
}

function ChatMediaList({ searches }: { searches: ChatSearches }): ReactElement {
  const { t } = useTranslation('clean');
  const [filter, setFilter] = useState<ChatFilter>({ direction: 'all', type: null, firstDay: null });
  return (
    <FileReviewScreen
      title={t('chatMedia')}
      message={t('chatMediaMessage')}
      source={useFileSearch(createSearch(searches, filter), LARGEST_FIRST)}
      listKey={JSON.stringify(filter)}
      viewMode={filter.type === 'image' || filter.type === 'video' ? 'grid' : 'list'}
      controls={<FilterChips searches={searches} filter={filter} onChange={setFilter} />}
    />
  );
}

function ChatMedia({ volume }: { volume: Volume }): ReactElement {
  const { t } = useTranslation('clean');
  const { data: searches, error, refetch } = useChatSearches(volume);
  if (searches) return <ChatMediaList searches={searches} />;
  return (
    <Screen header={<Header title={t('chatMedia')} />}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />}
    </Screen>
  );
}

export function ChatMediaScreen({ route }: StackScreenProps<'ChatMedia'>): ReactElement {
  const { t } = useTranslation('clean');
  return (
    <VolumeGate
      volumeId={route.params.volumeId}
      title={t('chatMedia')}
      renderScreen={(volume) => <ChatMedia volume={volume} />}
    />
  );
}
