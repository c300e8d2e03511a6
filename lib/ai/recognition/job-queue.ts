import { sumBy } from '@/lib/collections';
import type { Database } from '@/lib/database/database';
import { executeSql, listValues, matchAny, selectRow, selectRows, sql } from '@/lib/database/sql-fragment';
import type { FileInfo } from '@/lib/files/file-info';

import { EXTENSIONS_BY_FORMAT } from './content-format';

/** Jobs run in ascending stage, newest file first. The stages from `read` on are final. */
export const JOB_STAGES = { likelyText: 0, unscreened: 1, unlikelyText: 2, read: 3, truncated: 4, failed: 5 } as const;
export type JobStage = (typeof JOB_STAGES)[keyof typeof JOB_STAGES];

const ENQUEUE_BATCH_SIZE = 2000;

export interface RecognitionJob {
  fileId: number;
  stage: JobStage;
  attemptCount: number;
  file: FileInfo;
}

export interface JobCounts {
  totalCount: number;
  /** Includes the failed and the truncated files. */
  doneCount: number;
  failedCount: number;
  truncatedCount: number;
}

type JobRow = Omit<RecognitionJob, 'file'> & Omit<FileInfo, 'isDirectory'>;

const HAS_READABLE_EXTENSION = matchAny(
  Object.values(EXTENSIONS_BY_FORMAT)
    .flat()
    .map((extension) => sql`name LIKE ${`%_.${extension}`}`),
);

function selectVisibleJobs(volumeIds: string[]): ReturnType<typeof sql> {
  return sql`recognition_jobs CROSS JOIN file_entries ON file_entries.id = file_id
    WHERE NOT is_hidden AND volume_id IN ${listValues(volumeIds)}`;
}

/** The persistent list of files to read. */
export class JobQueue {
  /** File ids only grow, so each call after the first visits new files alone. */
  private lastEnqueuedId = 0;

  constructor(private readonly database: Database) {}

  async enqueueNewFiles(): Promise<void> {
    const [{ maxId }] = await this.database.queryRows<{ maxId: number }>(
      'SELECT ifnull(max(id), 0) AS maxId FROM files',
    );
    while (this.lastEnqueuedId < maxId) {
      const endId = Math.min(this.lastEnqueuedId + ENQUEUE_BATCH_SIZE, maxId);
      await executeSql(
        this.database,
        sql`INSERT OR IGNORE INTO recognition_jobs (file_id, stage, modified_at)
          SELECT id, iif(category = 'image', ${JOB_STAGES.unscreened}, ${JOB_STAGES.likelyText}), modified_at FROM files
          WHERE id > ${this.lastEnqueuedId} AND id <= ${endId} AND ${HAS_READABLE_EXTENSION}`,
      );
      this.lastEnqueuedId = endId;
    }
  }

  async findNextJob(volumeIds: string[]): Promise<RecognitionJob | null> {
    const row = await selectRow<JobRow>(
      this.database,
      sql`SELECT file_id AS fileId, stage, attempt_count AS attemptCount, path, name, size_bytes AS sizeBytes,
          file_entries.modified_at AS modifiedAt
        FROM ${selectVisibleJobs(volumeIds)} AND stage < ${JOB_STAGES.read}
        ORDER BY stage, recognition_jobs.modified_at DESC LIMIT 1`,
    );
    if (!row) return null;
    const { fileId, stage, attemptCount, ...file } = row;
    return { fileId, stage, attemptCount, file: { ...file, isDirectory: false } };
  }

  async updateJob({ fileId }: RecognitionJob, stage: JobStage, attemptCount = 0): Promise<void> {
    await executeSql(
      this.database,
      sql`UPDATE recognition_jobs SET stage = ${stage}, attempt_count = ${attemptCount} WHERE file_id = ${fileId}`,
    );
  }

  async countJobs(volumeIds: string[]): Promise<JobCounts> {
    const rows = await selectRows<{ stage: JobStage; jobCount: number }>(
      this.database,
      sql`SELECT stage, count(*) AS jobCount FROM ${selectVisibleJobs(volumeIds)} GROUP BY stage`,
    );
    const countStages = (isCounted: (stage: JobStage) => boolean): number =>
      sumBy(rows, ({ stage, jobCount }) => (isCounted(stage) ? jobCount : 0));
    return {
      totalCount: countStages(() => true),
      doneCount: countStages((stage) => stage >= JOB_STAGES.read),
      failedCount: countStages((stage) => stage === JOB_STAGES.failed),
      truncatedCount: countStages((stage) => stage === JOB_STAGES.truncated),
    };
  }

  async clearJobs(): Promise<void> {
    await this.database.executeStatement('DELETE FROM recognition_jobs');
    this.lastEnqueuedId = 0;
  }
}
