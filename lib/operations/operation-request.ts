import type { FileInfo } from '@/lib/files/file-info';
import type { TrashItem } from '@/lib/trash/trash-item';

/** Runs at execution and returns those of `sourcePaths` that may still be changed. The others are skipped. */
export type VerifySources = (sourcePaths: string[], signal: AbortSignal) => Promise<readonly string[]>;

export interface TransferRequest {
  kind: 'copy' | 'move';
  sourcePaths: readonly string[];
  destinationDirectory: string;
  /** A source on another volume keeps its path below its volume root, such as `DCIM/Camera`. */
  keepsRelativePaths?: boolean;
}

export interface RemovalRequest {
  kind: 'trash' | 'delete';
  sourcePaths: readonly string[];
  verifySources?: VerifySources;
  /** The files that `verifySources` relies on. They are locked against other operations while this one runs. */
  keptPaths?: readonly string[];
}

export interface RenameRequest {
  kind: 'rename';
  sourcePath: string;
  newName: string;
}

export interface RestoreRequest {
  kind: 'restore';
  items: readonly TrashItem[];
}

export interface ImportRequest {
  kind: 'import';
  /** Each `path` is a content:// URI. `sizeBytes` is 0 when the provider does not report it. */
  documents: readonly FileInfo[];
  destinationDirectory: string;
}

export type TaskKind = 'zip' | 'extract' | 'send' | 'receive' | 'write';

/** An operation whose bytes a registered TaskRunner produces. */
export interface TaskRequest {
  kind: TaskKind;
  /** The file whose name and tile represent the task in Transfers. */
  subject: FileInfo;
  /** Locked against other operations while the task runs. */
  sourcePaths: readonly string[];
  /** `null` when the task writes nothing. */
  destinationDirectory: string | null;
  /** The top-level entries that the task will write, when their conflicts should be offered before it runs. */
  outputs?: readonly Omit<FileInfo, 'path'>[];
  /** Above 1, Transfers counts the items instead of naming `subject`. Defaults to 1. */
  itemCount?: number;
  totalBytes: number;
  fileCount: number;
  /** The free space that the destination must have. Defaults to `totalBytes`. */
  requiredBytes?: number;
  peerName?: string;
  /** A JSON value for the runner. It is journalled. */
  payload?: unknown;
  /** A password or other text for the runner. It stays in memory. */
  secret?: string;
}

export type OperationRequest =
  TransferRequest | RemovalRequest | RenameRequest | RestoreRequest | ImportRequest | TaskRequest;

export interface TaskContext extends Pick<TaskRequest, 'sourcePaths' | 'payload' | 'secret'> {
  operationId: string;
  /** A directory inside the destination, whose entries are committed when runTask resolves; '' without a destination. */
  stagingDirectory: string;
  signal: AbortSignal;
  reportProgress(doneBytes: number, totalBytes?: number): void;
  /** For a task whose files are finished one by one, so that a failure can say how many were. */
  reportFileCounts(doneFileCount: number, fileCount: number): void;
}

export interface TaskRunner {
  /** Must have stopped writing when it settles, and must reject with `cancelled` soon after `signal` aborts. */
  runTask(context: TaskContext): Promise<void>;
  /** The task does not queue behind copies, because a peer or the user is waiting for it. */
  startsAtOnce?: boolean;
  /** Transfers offers no Retry, because only the runner's own feature can start it again. */
  hidesRetry?: boolean;
}
