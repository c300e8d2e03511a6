import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/use-locale';
import type { Volume } from '@/lib/volumes/volume';

export function ReadOnlyNotice({ volume }: { volume: Volume }): ReactElement {
  const { t } = useTranslation('fileActions');
  const { formatVolumeName } = useFormatters();
  return <Notice icon="lock" text={t('readOnlyNotice', { volume: formatVolumeName(volume) })} />;
}
