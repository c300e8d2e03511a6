import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFileAppearance } from '@/components/files/file-appearance';
import type { ButtonProps } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useFormatters } from '@/hooks/use-locale';
import { getErrorDetails } from '@/lib/errors';
import { getBaseName } from '@/lib/files/paths';

const CORNER_TILES = {
  unsupported: { cornerIcon: 'open-in-new', cornerAccent: 'yellow' },
  empty: {},
  gone: { cornerIcon: 'question-mark', cornerAccent: 'grey' },
  failed: { cornerIcon: 'priority-high', cornerAccent: 'orange' },
} as const;

function getAppearance(path: string): ReturnType<typeof getFileAppearance> {
  return getFileAppearance({ name: getBaseName(path), isDirectory: false });
}

interface NoPreviewProps {
  path: string;
  reason: 'unsupported' | 'empty' | 'gone';
  action?: ButtonProps;
}

/** Says why there is nothing to show. */
export function NoPreview({ path, reason, action }: NoPreviewProps): ReactElement {
  const { t } = useTranslation('preview');
  return (
    <EmptyState
      {...getAppearance(path)}
      {...CORNER_TILES[reason]}
      title={t(`${reason}Title`)}
      message={t(`${reason}Message`)}
      action={action}
    />
  );
}

/** Without `error`, the cause is that the file could not be decoded. */
export function FailedPreview({ path, error }: { path: string; error?: unknown }): ReactElement {
  const { t } = useTranslation('preview');
  const { formatErrorDetails } = useFormatters();
  return (
    <EmptyState
      {...getAppearance(path)}
      {...CORNER_TILES.failed}
      title={t('failedTitle')}
      message={formatErrorDetails(error ? getErrorDetails(error) : { code: 'file_undecodable', parameters: { path } })}
    />
  );
}
