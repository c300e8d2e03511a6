import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { LANGUAGE_NAMES, type RequestLanguage } from '@/constants/languages';
import { useRuntime } from '@/contexts/runtime';
import type { CloseSheet } from '@/contexts/sheets';
import { useFormatters } from '@/hooks/use-locale';

import { LevelMeter } from './level-meter';
import { SpeechNoticeSheet } from './speech-notice-sheet';
import { useListening } from './use-listening';

export type ListeningOutcome = { text: string } | 'retry';

interface ListeningSheetProps {
  language: RequestLanguage;
  locale: string;
  closeSheet: CloseSheet<ListeningOutcome>;
}

export function ListeningSheet({ language, locale, closeSheet }: ListeningSheetProps): ReactElement {
  const { t } = useTranslation(['voice', 'common']);
  const { appEnvironment } = useRuntime().services;
  const { formatError } = useFormatters();
  const { text, levels, failure, finishListening } = useListening(locale, (request) => closeSheet({ text: request }));

  useEffect(
    () => appEnvironment.subscribeToForegroundChanges((isInForeground) => !isInForeground && closeSheet()),
    [appEnvironment, closeSheet],
  );

  if (failure) {
    return (
      <SpeechNoticeSheet
        icon={failure.error ? 'mic-off' : 'hearing'}
        title={t(failure.error ? 'failedTitle' : 'silenceTitle')}
        message={failure.error ? formatError(failure.error) : t('silenceMessage')}
        dismissButton={{ label: t('typeInstead'), onPress: () => closeSheet() }}
        action={{ label: t('common:retry'), icon: 'mic', onPress: () => closeSheet('retry') }}
      />
    );
  }
  return (
    <Sheet
      title={t('listening')}
      onDismiss={closeSheet}
      footer={
        <ButtonRow
          buttons={[
            { label: t('common:cancel'), variant: 'outlined', onPress: () => closeSheet() },
            { label: t('common:done'), icon: 'check', onPress: finishListening },
          ]}
        />
      }
    >
      <Card variant="primary">
        <Row>
          <Badge label={LANGUAGE_NAMES[language]} accent="cyan" />
        </Row>
        <Text
          variant={text ? 'leadStrong' : 'lead'}
          color={text ? 'onSurface' : 'onSurfaceVariant'}
          style={styles.text}
        >
          {text || t('speakNow')}
        </Text>
        <LevelMeter levels={levels} isActive />
      </Card>
      <Row gap="sm" justify="center">
        <Icon name="lock" size={16} color="onSurfaceVariant" />
        <Text variant="caption" color="onSurfaceVariant" style={styles.note}>
          {t('staysOnPhone')}
        </Text>
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Two lines, so that the sheet does not jump when the text wraps.
  text: { minHeight: 52 },
  note: { flexShrink: 1 },
});
