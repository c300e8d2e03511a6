import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { usePickRequestLanguage } from '@/components/ask/use-pick-request-language';
import { HiddenFilesRow } from '@/components/files/hidden-files-row';
import { Header } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { usePrompts } from '@/components/ui/prompts';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { WakePhraseSetting } from '@/components/voice/wake-phrase-setting';
import { LANGUAGE_NAMES, UI_LANGUAGES } from '@/constants/languages';
import { SPACING } from '@/constants/theme';
import { useRuntime } from '@/contexts/runtime';
import { useShowSnackbar } from '@/contexts/snackbar';
import { useIsDefaultAssistant } from '@/hooks/use-default-assistant';
import { useClearHistory, useHistory } from '@/hooks/use-history';
import { useRequestLanguage } from '@/hooks/use-locale';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useReports } from '@/hooks/use-reports';
import { useRunAction } from '@/hooks/use-run-action';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import type { Settings } from '@/lib/settings/settings';

import { ChoiceRow, SettingRow } from './setting-rows';

function QuickAccessSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { systemShortcuts } = useRuntime().services;
  const navigation = useStackNavigation();
  const runAction = useRunAction();
  const isDefaultAssistant = useIsDefaultAssistant();
  return (
    <>
      <SectionHeader isInList title={t('section_access')} />
      <WakePhraseSetting />
      <SettingRow
        icon="assistant"
        accent="violet"
        title={t('assistant')}
        subtitle={t(isDefaultAssistant ? 'assistantOn' : 'assistantOff')}
        trailing={<Icon name={isDefaultAssistant ? 'check' : 'open-in-new'} size={20} color="onSurfaceVariant" />}
        onPress={() => runAction(() => systemShortcuts.openDefaultAppsSetting())}
      />
      <SettingRow
        icon="widgets"
        accent="pink"
        title={t('widgets')}
        subtitle={t('widgetsHint')}
        hasDivider={false}
        onPress={() => navigation.navigate('WidgetHelp')}
      />
    </>
  );
}

function LanguageSection(): ReactElement {
  const { t } = useTranslation('settings');
  const updateSettings = useUpdateSettings();
  const pickRequestLanguage = usePickRequestLanguage();
  const runAction = useRunAction();
  return (
    <>
      <SectionHeader isInList title={t('section_language')} />
      <ChoiceRow<Settings['uiLanguage']>
        icon="language"
        accent="green"
        title={t('uiLanguage')}
        value={useSettings().uiLanguage}
        options={[
          { value: 'system', label: t('followSystem') },
          ...UI_LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] })),
        ]}
        onChange={(uiLanguage) => updateSettings({ uiLanguage })}
      />
      <SettingRow
        icon="translate"
        accent="lime"
        title={t('requestLanguage')}
        subtitle={LANGUAGE_NAMES[useRequestLanguage()]}
        hasDivider={false}
        onPress={() => runAction(pickRequestLanguage)}
      />
    </>
  );
}

function DisplaySection(): ReactElement {
  const { t } = useTranslation('settings');
  const updateSettings = useUpdateSettings();
  return (
    <>
      <SectionHeader isInList title={t('section_display')} />
      <ChoiceRow<Settings['theme']>
        icon="contrast"
        accent="orange"
        title={t('theme')}
        value={useSettings().theme}
        options={[
          { value: 'system', label: t('followSystem') },
          { value: 'light', label: t('theme_light') },
          { value: 'dark', label: t('theme_dark') },
        ]}
        onChange={(theme) => updateSettings({ theme })}
      />
      <HiddenFilesRow leading={<IconTile icon="visibility" accent="yellow" />} subtitle={t('hiddenFilesHint')} />
    </>
  );
}

function ClearHistoryRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { requestConfirmation } = usePrompts();
  const clearHistory = useClearHistory();
  const showSnackbar = useShowSnackbar();
  const runAction = useRunAction();
  const isEmpty = useHistory().data?.length === 0;

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('clearHistoryTitle'),
      message: t('clearHistoryMessage'),
      confirmLabel: t('clearHistory'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await clearHistory();
    showSnackbar({ text: t('historyCleared') });
  }

  return (
    <SettingRow
      icon="history"
      accent="red"
      title={t('clearHistory')}
      subtitle={t(isEmpty ? 'historyEmpty' : 'clearHistoryHint')}
      trailing={null}
      disabled={isEmpty}
      onPress={() => runAction(confirmClearing)}
    />
  );
}

function DataSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useStackNavigation();
  const reportCount = useReports().data?.length;
  return (
    <>
      <SectionHeader isInList title={t('section_data')} />
      <SettingRow
        icon="flag"
        accent="orange"
        title={t('reports')}
        subtitle={reportCount ? t('reportCount', { count: reportCount }) : t('noReportsTitle')}
        onPress={() => navigation.navigate('ReportedReplies')}
      />
      <ClearHistoryRow />
      <SettingRow
        icon="lock"
        accent="green"
        title={t('privacy')}
        subtitle={t('privacyHint')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <SettingRow
        icon="menu-book"
        accent="grey"
        title={t('licences')}
        subtitle={t('licencesHint')}
        hasDivider={false}
        onPress={() => navigation.navigate('Licences')}
      />
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<Header title={t('title')} />}>
      <ScrollView contentContainerStyle={styles.content}>
        <QuickAccessSection />
        <LanguageSection />
        <DisplaySection />
        <DataSection />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.md } });
