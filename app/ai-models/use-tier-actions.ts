import { useTranslation } from 'react-i18next';

import { usePrompts } from '@/components/ui/prompts';
import { useRuntime } from '@/contexts/runtime';
import { useEraseRecognizedText } from '@/hooks/use-ai-models';
import { useFormatters } from '@/hooks/use-locale';
import { useRunAction } from '@/hooks/use-run-action';
import type { AiModel } from '@/lib/ai/models/ai-model';

export interface TierActions {
  /** Starts, resumes or retries the download, after asking about mobile data. */
  installTier(): void;
  pauseDownload(): void;
  deleteTier(): void;
}

export function useTierActions({ tier, state, downloadedBytes, siblingAppNames }: AiModel): TierActions {
  const { t } = useTranslation(['models', 'common']);
  const { formatBytes } = useFormatters();
  const { services, lifecycle, modelManager } = useRuntime();
  const { chooseOption, requestConfirmation } = usePrompts();
  const eraseRecognizedText = useEraseRecognizedText();
  const runAction = useRunAction();

  async function installTier(): Promise<void> {
    const remainingBytes = modelManager.getRemainingBytes(tier);
    const allowsMetered = remainingBytes > 0 && (await services.connectionMonitor.getConnectionType()) === 'metered';
    const message = t('mobileDataMessage', { size: formatBytes(remainingBytes) });
    const confirmation = { title: t('mobileDataTitle'), message, confirmLabel: t('download') };
    if (allowsMetered && !(await requestConfirmation(confirmation))) return;
    lifecycle.runInBackground(() => modelManager.installTier(tier, { allowsMetered }));
  }

  async function chooseDeletion(): Promise<'keepText' | 'eraseText' | undefined> {
    const title = t('deleteTitle', { tier: t(`tier_${tier}`) });
    const message =
      siblingAppNames.length > 0
        ? t('deleteSharedMessage', { apps: siblingAppNames.join(', ') })
        : t('deleteMessage', { size: formatBytes(downloadedBytes) });
    if (tier !== 'basic' || state !== 'ready') {
      const confirmation = { title, message, confirmLabel: t('common:delete'), isDestructive: true };
      return (await requestConfirmation(confirmation)) ? 'keepText' : undefined;
    }
    return chooseOption({
      title,
      subtitle: message,
      options: [
        { value: 'keepText', icon: 'delete-outline', label: t('keepText'), description: t('keepTextDescription') },
        {
          value: 'eraseText',
          icon: 'delete-sweep',
          label: t('eraseText'),
          description: t('eraseTextDescription'),
          isDestructive: true,
        },
      ],
    });
  }

  async function deleteTier(): Promise<void> {
    const deletion = await chooseDeletion();
    if (deletion) await modelManager.deleteTier(tier);
    if (deletion === 'eraseText') await eraseRecognizedText();
  }

  return {
    installTier: () => runAction(installTier),
    pauseDownload: () => modelManager.pauseDownload(tier),
    deleteTier: () => runAction(deleteTier),
  };
}
