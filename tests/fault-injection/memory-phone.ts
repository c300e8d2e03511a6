import { Database } from 'node-sqlite3-wasm';

import { GIB } from '@/constants/limits';
import { createForegroundService, createNotifications } from '@/dev/stand-ins/operations/notifications';
import { createUptimeClock } from '@/dev/stand-ins/operations/uptime-clock';
import { APP_ROOT, INTERNAL_ROOT, SD_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import { SystemUi } from '@/dev/stand-ins/system-ui';
import { createDatabase } from '@/lib/database/database';
import { OPERATIONS_SCHEMA } from '@/lib/database/schema/operations';
import { getParentPath } from '@/lib/files/paths';
import { createOperationEngine, type OperationEngine } from '@/lib/operations/operation-engine';
import { createLifecycle, type Lifecycle } from '@/lib/runtime/lifecycle';
import type { DatabaseDriver } from '@/lib/services/core/database-driver';
import type { DirectoryPage } from '@/lib/services/file-index/directory-scanner';
import { createTrash, type Trash } from '@/lib/trash/trash';
import { createStorageMonitor, type StorageMonitor } from '@/lib/volumes/storage-monitor';

import { createMemoryFileWriter, type FaultPoint } from './memory-file-writer';
import { MemoryVolume } from './memory-volume';

const JOURNAL_PATH = `${APP_ROOT}/almari.db`;

/** Content by path. A path that ends in '/' is a directory. */
export type Tree = Record<string, string>;

export interface AppProcess {
  operationEngine: OperationEngine;
  trash: Trash;
  lifecycle: Lifecycle;
  storageMonitor: StorageMonitor;
}

export function openJournalDatabase(): Database {
  const connection = new Database();
  connection.exec(`PRAGMA foreign_keys = ON; ${OPERATIONS_SCHEMA}`);
  return connection;
}

/** Each commit is a fault point. `reachFaultPoint` also throws for every call of a process that has crashed. */
function createDriver(connection: Database, reachFaultPoint: FaultPoint): DatabaseDriver {
  return {
    async executeScript(sql) {
      if (sql === 'COMMIT') reachFaultPoint(JOURNAL_PATH, true);
      connection.exec(sql);
    },
    async executeStatement(sql, parameters) {
      if (!connection.inTransaction) reachFaultPoint(JOURNAL_PATH, true);
      return connection.run(sql, [...parameters]).changes;
    },
    queryRows: async (sql, parameters) => connection.all(sql, [...parameters]) as never,
  };
}

/** Two volumes in memory and a real SQLite journal, which outlive the processes that are started on them. */
export class MemoryPhone {
  readonly internal = new MemoryVolume(INTERNAL_ROOT);
  readonly sd = new MemoryVolume(SD_ROOT);
  readonly volumes = [this.internal, this.sd];

  constructor(
    private readonly connection: Database,
    tree: Tree,
  ) {
    connection.exec('DELETE FROM operations; DELETE FROM trash_items; DELETE FROM clock_reading');
    for (const [path, content] of Object.entries(tree)) this.getVolume(path).addEntry(path, content);
    for (const volume of this.volumes) volume.discardUnflushedWrites(() => false);
  }

  readTree(): Tree {
    const entries = this.volumes.flatMap((volume) => volume.listTree(volume.rootPath));
    return Object.fromEntries(entries.map(([path, inode]) => [inode.entries ? `${path}/` : path, inode.content]));
  }

  async startProcess(reachFaultPoint: FaultPoint = () => undefined): Promise<AppProcess> {
    const fileWriter = createMemoryFileWriter(this.volumes, reachFaultPoint);
    const foregroundService = createForegroundService();
    const services = {
      fileWriter,
      foregroundService,
      notifications: createNotifications(new SystemUi(), foregroundService),
      appEnvironment: { subscribeToForegroundChanges: () => undefined },
      storageAccess: { hasAllFilesAccess: async () => true },
      volumeSource: { listVolumes: async () => this.listVolumes(), subscribeToVolumeChanges: () => undefined },
      fileSystem: {
        getAppDirectories: async () => ({ dataPath: `${APP_ROOT}/files`, cachePath: `${APP_ROOT}/cache` }),
        readTextFile: async (path: string) => this.getVolume(path).getInode(path).content,
      },
      directoryScanner: {
        async scanDirectory(path: string, _pageSize: number, onPage: (page: DirectoryPage) => Promise<void>) {
          const children = (await fileWriter.listTree(path)).filter((file) => getParentPath(file.path) === path);
          const entries = children.map((file) => ({ ...file, modifiedAtMs: file.modifiedAt }));
          await onPage({ entries, isLastPage: true });
        },
      },
      uptimeClock: createUptimeClock(),
    };
    // Only the members that the engine and the trash use.
    const core = {
      services,
      lifecycle: createLifecycle(),
      database: createDatabase(createDriver(this.connection, reachFaultPoint)),
      storageMonitor: await createStorageMonitor(services as never),
      localization: {},
      fileIndex: { recordChanges: async () => undefined },
    };
    const operationEngine = createOperationEngine(core as never);
    return { ...core, operationEngine, trash: createTrash({ ...core, operationEngine } as never) };
  }

  private getVolume(path: string): MemoryVolume {
    return path.startsWith(SD_ROOT) ? this.sd : this.internal;
  }

  private listVolumes() {
    return this.volumes.map(({ rootPath, isMounted }) => ({
      id: rootPath,
      kind: rootPath === SD_ROOT ? 'sd' : 'internal',
      rootPath,
      freeBytes: GIB,
      mounted: isMounted,
      isPathAccessible: true,
      maxFileBytes: null,
    }));
  }
}
