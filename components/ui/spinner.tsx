import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/contexts/theme';

import { resolveColor, type ContentColor } from './text';

export function Spinner({ color = 'primary' }: { color?: ContentColor }): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} color={resolveColor(useTheme(), color)} />;
}
