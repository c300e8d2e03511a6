import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { resolveColor, type ContentColor } from './text';

import { useTheme } from '@/contexts/theme';

export function Spinner({ color = 'primary' }: { color?: ContentColor }): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} color={resolveColor(useTheme(), color)} />;
}
