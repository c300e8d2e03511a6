import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { usePrompts } from '@/components/ui/prompts';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime';
import { useShowSnackbar } from '@/contexts/snackbar';
import { useAiModels, useEraseRecognizedText } from '@/hooks/use-ai-models';
import { useRunAction } from '@/hooks/use-run-action';
import { isTierReady } from '@/lib/ai/models/ai-model';

import { Explanation } from './explanation';

const TOPICS = [
  { topic: 'files', icon: 'folder', accent: 'yellow' },
  { topic: 'voice', icon: 'mic', accent: 'pink' },
  { topic: 'contacts', icon: 'person', accent: 'green' },
  { topic: 'network', icon: 'cloud-off', accent: 'cyan' },
  { topic: 'apps', icon: 'open-in-new', accent: 'violet' },
] as const;

function EraseTextButton(): ReactElement {
  const { t } = useTranslation('settings');
  const { models } = useAiModels();
  const { requestConfirmation } = usePrompts();
  const eraseRecognizedText = useEraseRecognizedText();
  const showSnackbar = useShowSnackbar();
  const runAction = useRunAction();

  async function confirmErasure(): Promise<void> {
    const message = t('eraseTextMessage') + (isTierReady(models, 'basic') ? ` ${t('eraseTextReadAgain')}` : '');
    const confirmation = { title: t('eraseTextTitle'), message, confirmLabel: t('erase'), isDestructive: true };
    if (!(await requestConfirmation(confirmation))) return;
    await eraseRecognizedText();
    showSnackbar({ text: t('textErased') });
  }

  return <Button variant="outlined" label={t('eraseText')} onPress={() => runAction(confirmErasure)} />;
}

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
        <EraseTextButton />
      </ScrollContent>
    </Screen>
  );
}
