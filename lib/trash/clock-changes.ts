import { DAY_MS } from '@/constants/limits';
import type { SqlExecutor } from '@/lib/database/database';
import { executeSql, selectRow, sql } from '@/lib/database/sql-fragment';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import type { Uptime } from '@/lib/services/operations/uptime-clock';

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

async function applyReading(transaction: SqlExecutor, current: ClockReading): Promise<void> {
  const previous = await selectRow<ClockReading>(
    transaction,
    sql`SELECT timestamp, boot_count AS bootCount, uptime_ms AS uptimeMs FROM clock_reading`,
  );
  const changeMs = previous ? Math.round(measureClockChange(previous, current)) : 0;
  if (Math.abs(changeMs) > TOLERANCE_MS) {
    await executeSql(
      transaction,
      sql`UPDATE trash_items SET item = json_set(item, '$.expiresAt', (item ->> 'expiresAt') + ${changeMs})`,
    );
  } else if (previous?.bootCount === current.bootCount && current.uptimeMs - previous.uptimeMs < READING_INTERVAL_MS) {
    return;
  }
  await executeSql(
    transaction,
    sql`INSERT OR REPLACE INTO clock_reading VALUES (1, ${current.timestamp}, ${current.bootCount}, ${current.uptimeMs})`,
  );
}

/**
 * Moves every `expiresAt` along with a change of the phone's date, so that each item keeps its remaining time. It must
 * run before items are added or purged.
 */
export function compensateClockChange({ services, database }: CoreRuntime): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const uptime = await services.uptimeClock.readUptime();
    await applyReading(transaction, { ...uptime, timestamp: Date.now() });
  });
}
