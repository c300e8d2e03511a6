import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useArchiveActions } from '@/components/archives/use-archive-actions';
import { TabBar } from '@/components/tab-bar';
import { Icon } from '@/components/ui/icon';
import { IconTile, type IconTileProps } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { FullBleed, Screen, ScrollContent } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useRunAction } from '@/hooks/use-run-action';

import { AiModelsCard } from './ai-models-card';
import {
  useNearbySummary,
  usePhoneStatusSummary,
  useRecorderSummary,
  useRemindersSummary,
  useTransfersSummary,
  useTrashSummaryText,
} from './use-summaries';

interface Entry extends Pick<IconTileProps, 'icon' | 'accent'> {
  title: string;
  summary: string;
  onPress(): void;
}

function EntryList({ title, entries }: { title: string; entries: Entry[] }): ReactElement {
  return (
    <Column>
      <SectionHeader title={title} />
      <FullBleed>
        {entries.map((entry) => (
          <ListRow
            key={entry.title}
            aria-label={entry.title}
            accessibilityHint={entry.summary}
            title={entry.title}
            subtitle={entry.summary}
            lineCount={2}
            leading={<IconTile icon={entry.icon} accent={entry.accent} />}
            trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
            onPress={entry.onPress}
          />
        ))}
      </FullBleed>
    </Column>
  );
}

export function MoreScreen(): ReactElement {
  const { t } = useTranslation('more');
  const { navigate } = useStackNavigation();
  const { pickArchive } = useArchiveActions();
  const runAction = useRunAction();
  const fileEntries: Entry[] = [
    {
      title: t('transfers'),
      summary: useTransfersSummary(),
      icon: 'swap-horiz',
      accent: 'cyan',
      onPress: () => navigate('Transfers'),
    },
    {
      title: t('trash'),
      summary: useTrashSummaryText(),
      icon: 'delete',
      accent: 'orange',
      onPress: () => navigate('Trash'),
    },
    {
      title: t('nearby'),
      summary: useNearbySummary(),
      icon: 'wifi-tethering',
      accent: 'green',
      onPress: () => navigate('NearbyShare'),
    },
    {
      title: t('openArchive'),
      summary: t('openArchiveSummary'),
      icon: 'folder-zip',
      accent: 'yellow',
      onPress: () => runAction(pickArchive),
    },
  ];
  const phoneEntries: Entry[] = [
    {
      title: t('phoneStatus'),
      summary: usePhoneStatusSummary(),
      icon: 'battery-charging-full',
      accent: 'lime',
      onPress: () => navigate('PhoneStatus'),
    },
    {
      title: t('recorder'),
      summary: useRecorderSummary(),
      icon: 'mic',
      accent: 'pink',
      onPress: () => navigate('Recorder'),
    },
    {
      title: t('reminders'),
      summary: useRemindersSummary(),
      icon: 'notifications',
      accent: 'red',
      onPress: () => navigate('Reminders'),
    },
    {
      title: t('settings'),
      summary: t('settingsSummary'),
      icon: 'settings',
      accent: 'grey',
      onPress: () => navigate('Settings'),
    },
  ];
  return (
    <Screen header={<TabBar />}>
      <ScrollContent>
        <AiModelsCard />
        <EntryList title={t('filesSection')} entries={fileEntries} />
        <EntryList title={t('phoneSection')} entries={phoneEntries} />
      </ScrollContent>
    </Screen>
  );
}
