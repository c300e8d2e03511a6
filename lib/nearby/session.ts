import type { ErrorDetails } from '@/lib/errors';
import type { TreeNode } from '@/lib/files/untrusted-tree';

import type { TransferRow } from './transfer-plan';

/** One attempt to send or receive, as the screen shows it. */
export interface Session {
  direction: 'send' | 'receive';
  /** In `answering`, the receiving user is looking at the offer. */
  phase: 'connecting' | 'answering' | 'transferring' | 'done' | 'failed';
  peerName: string;
  code: string | null;
  /** A receiver has none before its user answers. */
  operationId: string | null;
  offeredNodes: TreeNode[];
  rows: TransferRow[];
  /** These count only what this attempt has to transfer. */
  totalBytes: number;
  fileCount: number;
  doneBytes: number;
  /** The files that the receiver has verified and renamed. */
  savedCount: number;
  error: ErrorDetails | null;
}

export type UpdateSession = (changes: Partial<Session>) => void;

export function createSession(fields: Pick<Session, 'direction' | 'peerName'> & Partial<Session>): Session {
  return {
    phase: 'connecting',
    code: null,
    operationId: null,
    offeredNodes: [],
    rows: [],
    totalBytes: 0,
    fileCount: 0,
    doneBytes: 0,
    savedCount: 0,
    error: null,
    ...fields,
  };
}

export function isSessionActive(session: Session | null): boolean {
  return session !== null && session.phase !== 'done' && session.phase !== 'failed';
}
