import type { RequestLanguage } from '@/constants/languages';
import type { SortOrder } from '@/lib/browse/sort-files';
import type { FileInfo } from '@/lib/files/file-info';
import type { Intent } from '@/lib/intent/intent';

export interface Query {
  id: string;
  text: string;
  language: RequestLanguage;
  viaVoice: boolean;
  intent: Intent;
  /** For a follow-up such as "send the first one", the order of the result that it follows. `null` is best match. */
  sortOrder?: SortOrder | null;
  /** The rows of that result that `intent.rowIndex` names. The action applies to them alone. */
  namedRows?: FileInfo[];
  /** Epoch milliseconds. */
  createdAt: number;
}
