import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-locale';
import type { AiModel } from '@/lib/ai/models/ai-model';

interface ProgressRowProps {
  ratio: number;
  label: string;
  caption: string;
  button?: ButtonProps;
}

export function useDownloadProgress({ tier, state, downloadedBytes, sizeBytes }: AiModel): ProgressRowProps {
  const { t } = useTranslation('models');
  const { formatBytes } = useFormatters();
  const byteProgress = t('byteProgress', { done: formatBytes(downloadedBytes), total: formatBytes(sizeBytes) });
  return {
    ratio: downloadedBytes / sizeBytes,
    label: t('downloadingTier', { tier: t(`tier_${tier}`) }),
    caption: state === 'verifying' ? t('verifying') : byteProgress,
  };
}

export function ProgressRow({ ratio, label, caption, button }: ProgressRowProps): ReactElement {
  return (
    <Row gap="ms">
      <Column gap="xs" isFlexible>
        <ProgressBar ratio={ratio} label={label} />
        <Text variant="caption" color="onSurfaceVariant">
          {caption}
        </Text>
      </Column>
      {button && <Button variant="outlined" {...button} />}
    </Row>
  );
}
