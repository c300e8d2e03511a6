import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime';
import { useShowSnackbar } from '@/contexts/snackbar';
import { useRunAction } from '@/hooks/use-run-action';
import { WIDGET_NAMES, type WidgetName } from '@/lib/services/system-entry/system-shortcuts';

import { Explanation } from './explanation';
import { WidgetPreview } from './widget-preview';

export function WidgetHelpScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { systemShortcuts } = useRuntime().services;
  const showSnackbar = useShowSnackbar();
  const runAction = useRunAction();

  async function addWidget(widgetName: WidgetName): Promise<void> {
    if (!(await systemShortcuts.requestPinWidget(widgetName))) showSnackbar({ text: t('widgetUnsupported') });
  }

  async function addTile(): Promise<void> {
    const result = await systemShortcuts.requestAddTile();
    if (result !== 'declined') showSnackbar({ text: t(`tile_${result}`) });
  }

  return (
    <Screen header={<Header title={t('widgets')} />}>
      <ScrollContent>
        {WIDGET_NAMES.map((widgetName) => (
          <Column key={widgetName} gap="xs">
            <SectionHeader
              title={t(`widget_${widgetName}`)}
              control={
                <Button
                  variant="text"
                  size="small"
                  icon="add"
                  label={t('addWidget')}
                  onPress={() => runAction(() => addWidget(widgetName))}
                />
              }
            />
            <WidgetPreview widgetName={widgetName} label={t(`widget_${widgetName}`)} />
          </Column>
        ))}
        <Text variant="caption" color="onSurfaceVariant">
          {t('widgetHelp')}
        </Text>
        <Card>
          <Explanation icon="swipe-down" accent="cyan" title={t('tileTitle')} text={t('tileText')} />
          <Button variant="outlined" label={t('addTile')} onPress={() => runAction(addTile)} />
        </Card>
        <Card>
          <Explanation icon="touch-app" accent="yellow" title={t('shortcutsTitle')} text={t('shortcutsText')} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
