import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-locale';

/** Returns a function that gives "Today", "Tomorrow" or the date. */
export function useFormatDay(): (timestamp: number) => string {
  const { t } = useTranslation(['assistant', 'common']);
  const { formatDate } = useFormatters();
  return (timestamp) => {
    if (isToday(timestamp)) return t('common:today');
    return isTomorrow(timestamp) ? t('tomorrow') : formatDate(timestamp);
  };
}
