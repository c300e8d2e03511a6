import { createId } from '@/lib/create-id';
import type { SqlExecutor } from '@/lib/database/database';

import type { Query } from './query';

export const REPORT_REASONS = ['misunderstood', 'incorrect', 'incomplete', 'offensive', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export interface ReportedReply {
  id: string;
  queryId: string;
  requestText: string;
  replyText: string;
  reason: ReportReason;
  createdAt: number;
}

export interface NewReport {
  query: Pick<Query, 'id' | 'text'>;
  replyText: string;
  reason: ReportReason;
}

export async function saveReport(database: SqlExecutor, { query, replyText, reason }: NewReport): Promise<void> {
  await database.executeStatement(
    'INSERT INTO reported_replies (id, query_id, request_text, reply_text, reason, created_at) VALUES (?, ?, ?, ?, ?, ?)',
    [createId(), query.id, query.text, replyText, reason, Date.now()],
  );
}

export function listReports(database: SqlExecutor): Promise<ReportedReply[]> {
  return database.queryRows(
    `SELECT id, query_id AS queryId, request_text AS requestText, reply_text AS replyText, reason,
       created_at AS createdAt
     FROM reported_replies ORDER BY created_at DESC`,
  );
}

export async function deleteReport(database: SqlExecutor, reportId: string): Promise<void> {
  await database.executeStatement('DELETE FROM reported_replies WHERE id = ?', [reportId]);
}
