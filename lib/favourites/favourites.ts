import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createId } from '@/lib/create-id';
import type { Database } from '@/lib/database/database';
import { executeSql, selectRows, sql } from '@/lib/database/sql-fragment';
import type { FileIndex } from '@/lib/file-index/file-index';
import type { PathChanges } from '@/lib/file-index/path-changes';
import type { FileInfo } from '@/lib/files/file-info';
import { createPathFollower } from '@/lib/files/path-moves';
import { getPathKey } from '@/lib/files/paths';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

export interface Favourite {
  id: string;
  /** It follows the file into the trash too, so that a restore brings the favourite back. */
  path: string;
  isDirectory: boolean;
  addedAt: number;
}

export interface Favourites {
  store: StoreApi<{ favourites: Favourite[] }>;
  addFavourites(files: readonly FileInfo[]): Promise<void>;
  removeFavourites(paths: readonly string[]): Promise<void>;
}

async function readFavourites(database: Database): Promise<Favourite[]> {
  const rows = await selectRows<Omit<Favourite, 'isDirectory'> & { isDirectory: number }>(
    database,
    sql`SELECT id, path, is_directory AS isDirectory, added_at AS addedAt FROM favourites ORDER BY added_at`,
  );
  return rows.map((row) => ({ ...row, isDirectory: row.isDirectory === 1 }));
}

function writeFavourites(database: Database, favourites: readonly Favourite[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await executeSql(transaction, sql`DELETE FROM favourites`);
    await executeSql(
      transaction,
      sql`INSERT INTO favourites (id, path, is_directory, added_at)
          SELECT value ->> 'id', value ->> 'path', value ->> 'isDirectory', value ->> 'addedAt'
          FROM json_each(${JSON.stringify(favourites)})`,
    );
  });
}

function removeDuplicates(favourites: readonly Favourite[]): Favourite[] {
  return [...new Map(favourites.map((favourite) => [getPathKey(favourite.path), favourite])).values()];
}

/** A favourite that `changes` do not touch keeps its identity. */
function followChanges(favourites: readonly Favourite[], changes: PathChanges): Favourite[] {
  const followPath = createPathFollower(changes);
  return favourites.flatMap((favourite) => {
    const path = followPath(favourite.path);
    if (path === null) return [];
    return path === favourite.path ? favourite : { ...favourite, path };
  });
}

export function createFavourites({
  database,
  lifecycle,
  fileIndex,
}: CoreRuntime & { fileIndex: FileIndex }): Favourites {
  const store = createStore<{ favourites: Favourite[] }>(() => ({ favourites: [] }));
  const mutex = new Mutex();

  // It reads the table, not `store`: a headless task changes files without running the start-up tasks.
  function updateFavourites(applyChange: (favourites: Favourite[]) => Favourite[]): Promise<void> {
    return mutex.runExclusive(async () => {
      const storedFavourites = await readFavourites(database);
      const favourites = removeDuplicates(applyChange(storedFavourites));
      const isChanged =
        favourites.length !== storedFavourites.length ||
        favourites.some((favourite, index) => favourite !== storedFavourites[index]);
      if (isChanged) await writeFavourites(database, favourites);
      if (isChanged || favourites.length !== store.getState().favourites.length) store.setState({ favourites });
    });
  }

  lifecycle.addStartupTask(() => updateFavourites((favourites) => favourites));
  fileIndex.subscribeToChanges((changes) =>
    lifecycle.runInBackground(() => updateFavourites((favourites) => followChanges(favourites, changes))),
  );

  return {
    store,
    addFavourites: (files) =>
      updateFavourites((favourites) => [
        ...favourites,
        ...files.map(({ path, isDirectory }) => ({ id: createId(), path, isDirectory, addedAt: Date.now() })),
      ]),
    removeFavourites(paths) {
      const removedKeys = new Set(paths.map(getPathKey));
      return updateFavourites((favourites) => favourites.filter(({ path }) => !removedKeys.has(getPathKey(path))));
    },
  };
}
