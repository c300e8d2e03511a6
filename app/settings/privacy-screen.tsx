import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime';
import { useRunAction } from '@/hooks/use-run-action';

import { Explanation } from './explanation';

const TOPICS = [
  { topic: 'files', icon: 'folder', accent: 'yellow' },
  { topic: 'voice', icon: 'mic', accent: 'pink' },
  { topic: 'contacts', icon: 'person', accent: 'green' },
  { topic: 'network', icon: 'cloud-off', accent: 'cyan' },
  { topic: 'apps', icon: 'open-in-new', accent: 'violet' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { appEnvironment } = useRuntime().services;
  const runAction = useRunAction();
  return (
    <Screen header={<Header title={t('privacy')} />}>
      <ScrollContent>
        <Card variant="primary">
          <Text role="heading" variant="title">
            {t('privacyHeadline')}
          </Text>
          <Text color="onSurfaceVariant">{t('privacyLead')}</Text>
        </Card>
        {TOPICS.map(({ topic, ...appearance }) => (
          <Explanation
            key={topic}
            {...appearance}
            title={t(`privacy_${topic}_title`)}
            text={t(`privacy_${topic}_text`)}
          />
        ))}
        <Button
          variant="outlined"
          label={t('managePermissions')}
          onPress={() => runAction(() => appEnvironment.openAppSettings())}
        />
      </ScrollContent>
    </Screen>
  );
}
