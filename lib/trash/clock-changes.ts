import { DAY_MS, TRASH_RETENTION_MS } from '@/constants/limits';
import type { SqlExecutor } from '@/lib/database/database';
import { executeSql, selectRow, sql } from '@/lib/database/sql-fragment';
import type { Uptime, UptimeClock } from '@/lib/services/operations/uptime-clock';

import type { TrashItem } from './trash-item';

/** The two clocks are not read at the same instant, and the date drifts by seconds. */
const TOLERANCE_MS = 60_000;
const READING_INTERVAL_MS = DAY_MS / 24;
/** No clock measures the time from the last reading to a restart. The daily purge keeps it near this. */
const MAX_UNMEASURED_MS = DAY_MS;

interface ClockReading extends Uptime {
  timestamp: number;
}

/** Returns how much further the date has moved than the time that has passed. */
function measureClockChange(previous: ClockReading, current: ClockReading): number {
  const dateDifferenceMs = current.timestamp - previous.timestamp;
  if (current.bootCount === previous.bootCount) return dateDifferenceMs - (current.uptimeMs - previous.uptimeMs);
  const unmeasuredMs = dateDifferenceMs - current.uptimeMs;
  return unmeasuredMs < 0 ? unmeasuredMs : Math.max(unmeasuredMs - MAX_UNMEASURED_MS, 0);
}

function isRecentReading(previous: ClockReading, current: ClockReading): boolean {
  const ageMs = current.uptimeMs - previous.uptimeMs;
  return current.bootCount === previous.bootCount && ageMs >= 0 && ageMs < READING_INTERVAL_MS;
}

function loadReading(transaction: SqlExecutor): Promise<ClockReading | undefined> {
  return selectRow(
    transaction,
    sql`SELECT timestamp, boot_count AS bootCount, uptime_ms AS uptimeMs FROM clock_reading`,
  );
}

async function applyReading(transaction: SqlExecutor, current: ClockReading): Promise<void> {
  const previous = await loadReading(transaction);
  const changeMs = previous ? Math.round(measureClockChange(previous, current)) : 0;
  if (Math.abs(changeMs) > TOLERANCE_MS) {
    await executeSql(
      transaction,
      sql`UPDATE trash_items SET item = json_set(item, '$.expiresAt', (item ->> 'expiresAt') + ${changeMs})`,
    );
  } else if (previous && isRecentReading(previous, current)) {
    return;
  }
  await executeSql(
    transaction,
    sql`INSERT OR REPLACE INTO clock_reading VALUES (1, ${current.timestamp}, ${current.bootCount}, ${current.uptimeMs})`,
  );
}

/**
 * Moves every `expiresAt` along with a change of the phone's date, so that each item keeps its remaining time. Returns
 * the timestamp with which they can be compared: a later `Date.now()` may already include another change.
 */
export async function compensateClockChange(transaction: SqlExecutor, uptimeClock: UptimeClock): Promise<number> {
  const reading = { ...(await uptimeClock.readUptime()), timestamp: Date.now() };
  await applyReading(transaction, reading);
  return reading.timestamp;
}

/**
 * Gives newly trashed `items` at least the retention period from the last clock reading. An item that was dated after
 * the date was set back would otherwise be moved back a second time by compensateClockChange.
 */
export async function alignExpiryWithClock(transaction: SqlExecutor, items: TrashItem[]): Promise<TrashItem[]> {
  const reading = items.length > 0 && (await loadReading(transaction));
  if (!reading) return items;
  const minExpiresAt = reading.timestamp + TRASH_RETENTION_MS;
  return items.map((item) => ({ ...item, expiresAt: Math.max(item.expiresAt, minExpiresAt) }));
}
