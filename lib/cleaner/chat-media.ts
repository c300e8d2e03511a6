import type { Database } from '@/lib/database/database';
import { selectRows, sql } from '@/lib/database/sql-fragment';
import { matchSubtrees } from '@/lib/file-index/directory-rows';
import type { FileSearch } from '@/lib/file-index/file-search';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';
import { getLocationDirectories, isChatBackup } from '@/lib/files/storage-locations';
import type { Volume } from '@/lib/volumes/volume';

export type ChatDirection = 'all' | 'received' | 'sent';

/** Returns a search per direction for the chat media of `volume`. WhatsApp files what was sent in `Sent` directories. */
export async function createChatSearches(
  database: Database,
  volume: Volume,
  excludedPaths: string[],
): Promise<Record<ChatDirection, FileSearch>> {
  const chatPaths = [...getLocationDirectories('whatsapp', [volume]), ...getLocationDirectories('telegram', [volume])];
  const directories = await selectRows<{ path: string; name: string }>(
    database,
    sql`SELECT path, lower(name) AS name FROM directories
      WHERE ${matchSubtrees(chatPaths)} AND lower(name) IN ('sent', 'backups', 'databases')`,
  );
  const sentPaths = directories.filter(({ name }) => name === 'sent').map(({ path }) => path);
  const excludedDirectoryPaths = [...excludedPaths, ...directories.map(({ path }) => path).filter(isChatBackup)];
  const all = { filters: EMPTY_FILTERS, directoryPaths: chatPaths, excludedDirectoryPaths };
  return {
    all,
    received: { ...all, excludedDirectoryPaths: [...excludedDirectoryPaths, ...sentPaths] },
    sent: { ...all, directoryPaths: sentPaths },
  };
}
