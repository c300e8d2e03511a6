import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FILE_APPEARANCES } from '@/components/files/file-appearance';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Padded } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-locale';
import type { Archive } from '@/lib/archives/archive';

export function ArchiveSummary({ archive }: { archive: Archive }): ReactElement {
  const { t } = useTranslation(['archives', 'common']);
  const { formatBytes } = useFormatters();
  const { file, root, listing, isEncrypted, skippedCount } = archive;
  return (
    <Padded>
      <Card variant="primary">
        <Row gap="ms">
          <IconTile {...FILE_APPEARANCES.archive} size={64} />
          <Column isFlexible gap="xs">
            <Text variant="labelStrong" numberOfLines={2}>
              {file.name}
            </Text>
            <Text variant="caption" color="onSurfaceVariant">
              {t('common:fileCount', { count: root.fileCount })} ·{' '}
              {t('unpackedSize', { size: formatBytes(root.sizeBytes) })}
            </Text>
            <Row gap="sm" wraps>
              <Badge label={listing.format} accent="grey" />
              {isEncrypted && <Badge label={t('protected')} accent="green" />}
            </Row>
          </Column>
        </Row>
      </Card>
      {skippedCount > 0 && <Notice icon="link-off" accent="yellow" text={t('skippedLinks', { count: skippedCount })} />}
    </Padded>
  );
}
