import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileFilters } from '@/lib/files/file-filters';
import { describeFilters, type FilterChip, type LabelContext } from '@/lib/filters/describe-filters';

import { useFormatters } from './use-locale';

export function useLabelContext(): LabelContext {
  const { t } = useTranslation(['filters', 'common']);
  const [now] = useState(() => new Date());
  return { t, formatters: useFormatters(), now };
}

export function useFilterChips(filters: FileFilters): FilterChip[] {
  return describeFilters(filters, useLabelContext());
}
