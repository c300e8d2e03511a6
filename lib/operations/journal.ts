import { groupBy, splitIntoChunks } from '@/lib/collections';
import type { Database, SqlExecutor } from '@/lib/database/database';
import { selectJsonPages } from '@/lib/database/select-json-pages';
import { sql } from '@/lib/database/sql-fragment';
import { alignExpiryWithClock } from '@/lib/trash/clock-changes';
import { saveTrashItems } from '@/lib/trash/trash-records';

import type { FileOperation } from './operation';
import { isStepInDoubt, type Step } from './step';

const STEPS_PER_STATEMENT = 1000;

/** The durable record of operations. Each write is one fsynced transaction. */
export interface Journal {
  /** Saves `operation` with the given steps, and the trash item of each step that is no longer in doubt. */
  saveOperation(operation: FileOperation, changedSteps?: readonly Step[]): Promise<void>;
  /** Saves both together, so that an operation is undone exactly once. */
  saveUndo(undoneOperation: FileOperation, operation: FileOperation, steps: readonly Step[]): Promise<void>;
  /** Newest first. */
  loadOperations(): Promise<FileOperation[]>;
  loadSteps(operationId: string): Promise<Step[]>;
  /** Returns the ids of the operations that have a step in doubt or a staging directory. */
  listUnsettledIds(): Promise<string[]>;
  deleteOperations(operationIds: string[]): Promise<void>;
}

async function saveSteps(transaction: SqlExecutor, operationId: string, steps: Step[]): Promise<void> {
  // The index and the flag are passed apart from each step, which SQLite would otherwise parse again to read them.
  for (const [isInDoubt, groupSteps] of groupBy(steps, isStepInDoubt)) {
    await transaction.executeStatement(
      `INSERT OR REPLACE INTO operation_steps (operation_id, step_index, is_in_doubt, step)
       SELECT ?, key, ?, value FROM json_each(?)`,
      [
        operationId,
        Number(isInDoubt),
        JSON.stringify(Object.fromEntries(groupSteps.map((step) => [step.index, step]))),
      ],
    );
  }
  const trashItems = steps.flatMap((step) => (step.trashItem && !isStepInDoubt(step) ? [step.trashItem] : []));
  await saveTrashItems(transaction, await alignExpiryWithClock(transaction, trashItems), operationId);
}

async function saveOperation(
  transaction: SqlExecutor,
  operation: FileOperation,
  steps: readonly Step[],
): Promise<void> {
  await transaction.executeStatement(
    'INSERT INTO operations (id, operation) VALUES (?, ?) ON CONFLICT DO UPDATE SET operation = excluded.operation',
    [operation.id, JSON.stringify(operation)],
  );
  for (const chunk of splitIntoChunks(steps, STEPS_PER_STATEMENT)) await saveSteps(transaction, operation.id, chunk);
}

export function createJournal(database: Database): Journal {
  return {
    saveOperation: (operation, changedSteps = []) =>
      database.runTransaction((transaction) => saveOperation(transaction, operation, changedSteps)),
    saveUndo: (undoneOperation, operation, steps) =>
      database.runTransaction(async (transaction) => {
        await saveOperation(transaction, undoneOperation, []);
        await saveOperation(transaction, operation, steps);
      }),
    async loadOperations() {
      const rows = await database.queryRows<{ operation: string }>(
        'SELECT operation FROM operations ORDER BY rowid DESC',
      );
      return rows.map((row) => JSON.parse(row.operation));
    },
    loadSteps: (operationId) =>
      selectJsonPages(
        database,
        sql`SELECT step_index AS key, step AS value FROM operation_steps WHERE operation_id = ${operationId}`,
      ),
    async listUnsettledIds() {
      const rows = await database.queryRows<{ id: string }>(
        `SELECT operation_id AS id FROM operation_steps WHERE is_in_doubt
         UNION SELECT id FROM operations WHERE operation ->> '$.task.stagingDirectory' IS NOT NULL`,
      );
      return rows.map((row) => row.id);
    },
    async deleteOperations(operationIds) {
      if (operationIds.length === 0) return;
      await database.executeStatement('DELETE FROM operations WHERE id IN (SELECT value FROM json_each(?))', [
        JSON.stringify(operationIds),
      ]);
    },
  };
}
