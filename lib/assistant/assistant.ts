import type { FileIndex } from '@/lib/file-index/file-index';
import type { ListedFile } from '@/lib/files/file-info';
import type { Query } from '@/lib/history/query';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

import { createContacts, type Contacts } from './contacts';
import { findTracks } from './find-tracks';
import { createPhoneTasks, type PhoneTasks } from './phone-tasks';
import { createReminders, type Reminders } from './reminders';

export interface Assistant {
  contacts: Contacts;
  phoneTasks: PhoneTasks;
  reminders: Reminders;
  /** Returns the music files whose names match `musicQuery`, or the newest ones when it is `null`. */
  findTracks(musicQuery: string | null): Promise<ListedFile[]>;
  /** Returns true once for a query of this process. A reply acts by itself only then, so history repeats nothing. */
  claimQuery(query: Pick<Query, 'id' | 'createdAt'>): boolean;
}

export function createAssistant(core: CoreRuntime & { fileIndex: FileIndex }): Assistant {
  const startedAt = Date.now();
  const claimedQueryIds = new Set<string>();
  return {
    contacts: createContacts(core.services),
    phoneTasks: createPhoneTasks(core.services.activityLauncher),
    reminders: createReminders(core),
    findTracks: (musicQuery) => findTracks(core.fileIndex, core.storageMonitor.store.getState().volumes, musicQuery),
    claimQuery({ id, createdAt }) {
      if (createdAt < startedAt || claimedQueryIds.has(id)) return false;
      claimedQueryIds.add(id);
      return true;
    },
  };
}
