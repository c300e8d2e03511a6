import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { AccessGate } from '@/components/access-gate';
import { ScanProgress } from '@/components/clean/scan-progress';
import { SUGGESTION_TILES } from '@/components/clean/suggestion-card';
import { TrashButton } from '@/components/clean/trash-button';
import { useTrashRemovals } from '@/components/clean/use-trash-removals';
import { useFileActions } from '@/components/files/use-file-actions';
import { ListFooter } from '@/components/list-footer';
import { Chip } from '@/components/ui/chip';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { LongList } from '@/components/ui/long-list';
import { usePrompts } from '@/components/ui/prompts';
import { Padded, Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDuplicateReview, useDuplicateScanStatus } from '@/hooks/use-cleaner';
import { useFilterChips } from '@/hooks/use-filter-labels';
import { useFormatters } from '@/hooks/use-locale';
import type { StackScreenProps } from '@/hooks/use-navigation';
import { useVolumes } from '@/hooks/use-storage';
import { createDuplicateListing, type DuplicateRow } from '@/lib/cleaner/duplicate-listing';
import { DEFAULT_CHOICES, type ReviewedCopy, type ReviewedGroup } from '@/lib/cleaner/duplicate-review';
import { KEEP_RULES, type KeepRule } from '@/lib/duplicates/duplicate-group';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';

import { CopyRow, KeptFileRow, useDescribeCopy } from './duplicate-rows';
import { ListHeading } from './list-heading';

/** The sheet is not virtualised, and a sticker can have thousands of copies. */
const MAX_KEPT_FILE_OPTIONS = 50;

function Summary({
  groupCount,
  copyBytes,
  keepRule,
  onChangeRule,
}: {
  groupCount: number;
  copyBytes: number;
  keepRule: KeepRule;
  onChangeRule(rule: KeepRule): void;
}): ReactElement {
  const { t } = useTranslation('clean');
  const { formatBytes } = useFormatters();
  return (
    <Column gap="sm">
      <ListHeading
        countLabel={t('groupCount', { count: groupCount })}
        sizeLabel={t('sizeInCopies', { size: formatBytes(copyBytes) })}
      />
      <Row gap="sm" wraps>
        <Text variant="captionStrong" color="onSurfaceVariant">
          {t('keep')}
        </Text>
        {KEEP_RULES.map((rule) => (
          <Chip
            key={rule}
            label={t(`keep_${rule}`)}
            isSelected={rule === keepRule}
            onPress={() => onChangeRule(rule)}
          />
        ))}
      </Row>
    </Column>
  );
}

export function DuplicatesScreen({ route: { params } }: StackScreenProps<'Duplicates'>): ReactElement {
  const { t } = useTranslation(['clean', 'fileActions']);
  const { chooseOption } = usePrompts();
  const trashRemovals = useTrashRemovals();
  const describeCopy = useDescribeCopy();
  const scanStatus = useDuplicateScanStatus();
  const filterChips = useFilterChips(params?.filters ?? EMPTY_FILTERS);
  const rootPath = useVolumes().find(({ id }) => id === params?.volumeId)?.rootPath;
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const [checkedStates, setCheckedStates] = useState<ReadonlyMap<string, boolean>>(new Map());
  const { data, error, refetch, isFetching, isPlaceholderData } = useDuplicateReview(choices, {
    rootPath,
    filters: filterChips.length > 0 ? params?.filters : undefined,
  });
  // Until the review follows a new choice, its selection can hold the very file that the user chose to keep.
  const isReviewStale = isPlaceholderData && data.choices !== choices;

  const groups = data?.groups;
  const { rows, copies, selectedCopies, copyBytes } = useMemo(
    () => createDuplicateListing(groups ?? [], checkedStates),
    [groups, checkedStates],
  );
  const isAllSelected = selectedCopies.length === copies.length;

  function setChecked(changedCopies: ReviewedCopy[], isChecked: boolean): void {
    const changes = changedCopies.map(({ file }) => [file.path, isChecked] as const);
    setCheckedStates((states) => new Map([...states, ...changes]));
  }

  function changeKeepRule(keepRule: KeepRule): void {
    setChoices({ ...DEFAULT_CHOICES, keepRule });
    setCheckedStates(new Map());
  }

  async function changeKeptFile({ contentHash, keptFile, copies: otherCopies }: ReviewedGroup): Promise<void> {
    const options = [keptFile, ...otherCopies.map(({ file }) => file)].slice(0, MAX_KEPT_FILE_OPTIONS).map((file) => ({
      value: file.path,
      label: file.name,
      description: describeCopy(file),
      isSelected: file === keptFile,
    }));
    const keptPath = await chooseOption({ title: t('chooseKeptFile'), options });
    if (keptPath)
      setChoices((previous) => ({ ...previous, keptPaths: { ...previous.keptPaths, [contentHash]: keptPath } }));
  }

  const { showFileMenu } = useFileActions({
    onTrash: ([{ path }]) => trashRemovals(copies.filter(({ file }) => file.path === path)),
  });
  const onChangeKeptFile = useLatestCallback((group: ReviewedGroup) => void changeKeptFile(group));
  const onToggle = useLatestCallback((copy: ReviewedCopy) => setChecked([copy], !copy.isSelected));
  const onShowMenu = useLatestCallback(showFileMenu);

  function renderItem(item: DuplicateRow): ReactElement {
    if ('keptFile' in item) return <KeptFileRow group={item} onChangeKeptFile={onChangeKeptFile} />;
    return <CopyRow copy={item} onToggle={onToggle} onShowMenu={onShowMenu} />;
  }

  function renderEmpty(): ReactElement | null {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (scanStatus === 'paused' || scanStatus === 'failed') return null;
    if (scanStatus !== 'done' || !data || isFetching) return <SkeletonRows />;
    return (
      <EmptyState
        {...SUGGESTION_TILES.duplicates}
        cornerIcon="check"
        cornerAccent="green"
        title={t('noDuplicatesTitle')}
        message={t('noDuplicatesMessage')}
      />
    );
  }

  const selectAllButton = copies.length > 0 && (
    <IconButton
      icon={isAllSelected ? 'deselect' : 'select-all'}
      label={t(isAllSelected ? 'fileActions:clearSelection' : 'fileActions:selectAll')}
      onPress={() => setChecked(copies, !isAllSelected)}
    />
  );
  const listHeader = (
    <Padded>
      {filterChips.length > 0 && (
        <Row gap="sm" wraps>
          {filterChips.map(({ label }) => (
            <Chip key={label} label={label} />
          ))}
        </Row>
      )}
      {!error && <ScanProgress />}
      {data && copies.length > 0 && (
        <Summary
          groupCount={data.groups.length}
          copyBytes={copyBytes}
          keepRule={choices.keepRule}
          onChangeRule={changeKeepRule}
        />
      )}
    </Padded>
  );
  return (
    <Screen
      header={<Header title={t('duplicates')} controls={selectAllButton} />}
      footer={
        copies.length > 0 && (
          <ListFooter>
            <TrashButton removals={selectedCopies} isDisabled={isReviewStale} />
          </ListFooter>
        )
      }
    >
      <AccessGate>
        <LongList
          items={rows}
          renderItem={renderItem}
          getKey={(item) => ('keptFile' in item ? item.contentHash : item.file.path)}
          getItemType={(item) => ('keptFile' in item ? 'group' : 'copy')}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={renderEmpty()}
        />
      </AccessGate>
    </Screen>
  );
}
