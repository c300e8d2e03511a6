import { AppError } from '@/lib/errors';
import { getMimeType } from '@/lib/files/file-types';
import { getBaseName } from '@/lib/files/paths';
import type { Services } from '@/lib/services';
import type { FileIntent, ReceivingApp, ShareRecipient } from '@/lib/services/preview/file-intents';
import { foldText } from '@/lib/text/fold-text';

/** An intent holds each URI twice and must fit in a 1 MB Binder transaction, which the chooser repeats. */
export const MAX_SHARED_FILE_COUNT = 300;

export type CompanionRole = 'play' | 'convert' | 'compress';

type HandOffServices = Pick<Services, 'fileSystem' | 'fileIntents'>;

// Android has no intent action for these jobs, so an app is recognised by its label or package name.
const COMPANION_PATTERNS: Record<CompanionRole, RegExp> = {
  play: /./,
  convert: /[ck]onvert|transcod|umwand|कन्वर्ट|कनवर्ट/,
  compress: /compress|komprim|resiz|shrink|reduc|verklein|कंप्रेस/,
};

function getCommonMimeType(paths: readonly string[]): string {
  const mimeTypes = [...new Set(paths.map((path) => getMimeType(getBaseName(path))))];
  if (mimeTypes.length === 1) return mimeTypes[0];
  const topLevelTypes = [...new Set(mimeTypes.map((mimeType) => mimeType.split('/')[0]))];
  return topLevelTypes.length === 1 ? `${topLevelTypes[0]}/*` : '*/*';
}

async function createFileIntent(
  { fileSystem }: HandOffServices,
  action: FileIntent['action'],
  paths: readonly string[],
): Promise<FileIntent> {
  if (paths.length > MAX_SHARED_FILE_COUNT) {
    throw new AppError('too_many_files_to_share', { maxFileCount: MAX_SHARED_FILE_COUNT });
  }
  const files = await Promise.all(paths.map((path) => fileSystem.getFileInfo(path)));
  if (files.includes(null)) throw new AppError('not_found', { path: paths[files.indexOf(null)] });
  return { action, paths: [...paths], mimeType: getCommonMimeType(paths) };
}

/** Opens the share sheet, or the app of `recipient`. The user sends from there. */
export async function shareFiles(
  services: HandOffServices,
  paths: readonly string[],
  recipient?: ShareRecipient,
): Promise<void> {
  await services.fileIntents.startIntent({ ...(await createFileIntent(services, 'send', paths)), recipient });
}

export async function openWithOtherApp(services: HandOffServices, path: string): Promise<void> {
  const intent = await createFileIntent(services, 'view', [path]);
  const apps = await services.fileIntents.listReceivingApps(intent);
  if (apps.length === 0) throw new AppError('no_app_for_file', { path });
  await services.fileIntents.startIntent(intent);
}

/** Returns the installed apps for `role` and the intent that they accept. A player is given the first path only. */
export async function findCompanions(
  services: HandOffServices,
  role: CompanionRole,
  paths: readonly string[],
): Promise<{ intent: FileIntent; apps: ReceivingApp[] }> {
  const intent = await (role === 'play'
    ? createFileIntent(services, 'view', paths.slice(0, 1))
    : createFileIntent(services, 'send', paths));
  const apps = await services.fileIntents.listReceivingApps(intent);
  return {
    intent,
    apps: apps.filter(({ label, packageName }) => COMPANION_PATTERNS[role].test(foldText(`${label} ${packageName}`))),
  };
}
