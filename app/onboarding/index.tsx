import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useRuntime } from '@/contexts/runtime';
import { useUpdateSettings } from '@/hooks/use-settings';
import { useRequestAllFilesAccess } from '@/hooks/use-storage';

import { CupboardIllustration } from './cupboard-illustration';

const ASSURANCES = [
  { key: 'access', icon: 'folder-open', accent: 'yellow' },
  { key: 'privacy', icon: 'lock', accent: 'green' },
  { key: 'safety', icon: 'touch-app', accent: 'cyan' },
] as const;

function AssuranceList(): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <>
      {ASSURANCES.map(({ key, icon, accent }) => (
        <Row key={key} gap="ms">
          <IconTile icon={icon} accent={accent} />
          <Column isFlexible>
            <Text variant="labelStrong">{t(`${key}Title`)}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {t(`${key}Detail`)}
            </Text>
          </Column>
        </Row>
      ))}
    </>
  );
}

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { storageMonitor } = useRuntime();
  const updateSettings = useUpdateSettings();
  const requestAllFilesAccess = useRequestAllFilesAccess();
  const [hasOpenedSetting, setHasOpenedSetting] = useState(false);
  const [isDenied, setIsDenied] = useState(false);
  const finishOnboarding = (): void => updateSettings({ isOnboarded: true });

  // The monitor reads the permission again each time the app resumes.
  const handleAccessCheck = useEffectEvent((hasAllFilesAccess: boolean) => {
    if (hasAllFilesAccess) finishOnboarding();
    else setIsDenied(hasOpenedSetting);
  });
  useEffect(
    () => storageMonitor.store.subscribe((state) => handleAccessCheck(state.hasAllFilesAccess)),
    [storageMonitor],
  );

  function handleAllow(): void {
    if (storageMonitor.store.getState().hasAllFilesAccess) return finishOnboarding();
    setHasOpenedSetting(true);
    requestAllFilesAccess();
  }

  return (
    <Screen
      footer={
        <Column gap="ms" style={styles.footer}>
          <Button size="large" label={t('allowAccess')} onPress={handleAllow} />
          <Button
            variant="text"
            label={isDenied ? t('continueLimited') : t('common:notNow')}
            onPress={finishOnboarding}
          />
        </Column>
      }
    >
      <ScrollContent contentContainerStyle={styles.content}>
        <CupboardIllustration />
        <Column style={styles.heading}>
          <Text role="heading" variant="display">
            {t('common:appName')}
          </Text>
          <Text variant="lead">{t('tagline')}</Text>
        </Column>
        {isDenied ? <Notice icon="lock" text={t('deniedNotice')} /> : <AssuranceList />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  heading: { marginTop: SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
