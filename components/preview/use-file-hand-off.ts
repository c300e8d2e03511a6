import { useTranslation } from 'react-i18next';

import { usePrompts, type MenuOption } from '@/components/ui/prompts';
import { useRuntime } from '@/contexts/runtime';
import { getPaths, type FileInfo } from '@/lib/files/file-info';
import { findCompanions, openWithOtherApp, shareFiles, type CompanionRole } from '@/lib/preview/file-hand-off';
import type { ShareRecipient } from '@/lib/services/preview/file-intents';

const COMPANION_ICONS = { play: 'play-circle-outline', convert: 'transform', compress: 'compress' } as const;

/** Each function rejects with an AppError: call it through useRunAction. */
interface FileHandOff {
  shareFiles(files: readonly FileInfo[], recipient?: ShareRecipient): Promise<void>;
  openWith(file: FileInfo): Promise<void>;
  /** Asks which app to use, or explains that there is none. Resolves to `false` when the user backs out. */
  sendToCompanion(role: CompanionRole, files: readonly FileInfo[]): Promise<boolean>;
}

export function useFileHandOff(): FileHandOff {
  const { t } = useTranslation('preview');
  const { services } = useRuntime();
  const { chooseOption } = usePrompts();

  async function sendToCompanion(role: CompanionRole, files: readonly FileInfo[]): Promise<boolean> {
    const { intent, apps } = await findCompanions(services, role, getPaths(files));
    const hint = intent.paths.length < files.length ? t('playerHint', { name: files[0].name }) : t('companionHint');
    const appOptions = apps.map(({ packageName, label }): MenuOption<ShareRecipient | null> => {
      return { value: { packageName }, label, icon: COMPANION_ICONS[role] };
    });
    const recipient = await chooseOption({
      title: apps.length > 0 ? t(`companionTitle_${role}`) : t(`noCompanionTitle_${role}`),
      subtitle: apps.length > 0 ? hint : t('noCompanionMessage'),
      options: [...appOptions, { value: null, label: t('chooseOtherApp'), icon: 'apps' }],
    });
    if (recipient === undefined) return false;
    if (recipient) await services.fileIntents.startIntent({ ...intent, recipient });
    else await shareFiles(services, getPaths(files));
    return true;
  }

  return {
    shareFiles: (files, recipient) => shareFiles(services, getPaths(files), recipient),
    openWith: (file) => openWithOtherApp(services, file.path),
    sendToCompanion,
  };
}
