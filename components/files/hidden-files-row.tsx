import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/switch-row';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';

export function HiddenFilesRow(rowProps: { leading: ReactNode; subtitle?: string }): ReactElement {
  const { t } = useTranslation('browse');
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      {...rowProps}
      title={t('showHidden')}
      hasDivider={false}
      isOn={useSettings().showHidden}
      onChange={(showHidden) => updateSettings({ showHidden })}
    />
  );
}
