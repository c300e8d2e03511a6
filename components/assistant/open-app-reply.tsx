import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/app-icon';
import { FILE_APPEARANCES } from '@/components/files/file-appearance';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { FullBleed } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime';
import { useLaunchableApps } from '@/hooks/use-assistant';
import { findBestApps } from '@/lib/assistant/rank-apps';
import type { Query } from '@/lib/history/query';
import type { LaunchableApp } from '@/lib/services/assistant/installed-apps';

import { HAND_OFF_TILE_SIZE, HandOffCard } from './hand-off-card';
import { PendingReply } from './pending-reply';
import { ReplyCard } from './reply-card';
import { TextPrompt } from './text-prompt';
import { useHandOff, type HandOffTrigger } from './use-hand-off';
import { useOpenButton } from './use-open-button';

function AppCard({ trigger, app }: { trigger: HandOffTrigger; app: LaunchableApp }): ReactElement {
  const { t } = useTranslation('assistant');
  const { installedApps } = useRuntime().services;
  const handOff = useHandOff(trigger, () => installedApps.openApp(app.packageName));
  const openButton = useOpenButton(handOff, 'open-in-new');
  const { hasSucceeded, error } = handOff;
  return (
    <HandOffCard
      doneLabel={hasSucceeded && t('opened')}
      leading={<AppIcon packageName={app.packageName} size={HAND_OFF_TILE_SIZE} />}
      title={app.label}
      error={error}
      buttons={[openButton]}
    />
  );
}

export function OpenAppReply({ query }: { query: Query }): ReactElement {
  const { t } = useTranslation('assistant');
  const installedApps = useLaunchableApps();
  const [typedQuery, setTypedQuery] = useState<string>();
  const [chosenApp, setChosenApp] = useState<LaunchableApp>();
  if (chosenApp) return <AppCard trigger="immediate" app={chosenApp} />;
  if (!installedApps.data) return <PendingReply query={installedApps} />;

  const appQuery = typedQuery ?? query.intent.appQuery;
  const apps = findBestApps(installedApps.data, appQuery ?? '');
  if (apps.length === 1) return <AppCard trigger={typedQuery ? 'immediate' : query} app={apps[0]} />;
  if (apps.length === 0) {
    return (
      <ReplyCard
        {...FILE_APPEARANCES.app}
        title={t(appQuery ? 'appNotFoundTitle' : 'whichApp')}
        message={appQuery ? t('appNotFoundMessage', { name: appQuery }) : undefined}
      >
        <TextPrompt label={t('appName')} onSubmit={setTypedQuery} />
      </ReplyCard>
    );
  }
  return (
    <>
      <Text role="heading" variant="title">
        {t('whichApp')}
      </Text>
      <FullBleed>
        {apps.map((app) => (
          <ListRow
            key={app.packageName}
            aria-label={app.label}
            title={app.label}
            leading={<AppIcon packageName={app.packageName} />}
            trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
            onPress={() => setChosenApp(app)}
          />
        ))}
      </FullBleed>
    </>
  );
}
