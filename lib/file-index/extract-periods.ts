import { getMonthNames } from '@/lib/intent/vocabulary';

const NUMBER_OR_WORD = /\d+|[^\d ]+/g;
const YEAR = /^(?:19|20)\d\d$/;
const MONTH_NUMBER = /^(?:0[1-9]|1[0-2])$/;
const DAY_NUMBER = /^\d\d?$/;
/** YYYYMM or YYYYMMDD. */
const COMPACT_DATE = /^(20\d\d)(0[1-9]|1[0-2])(?:[0-3]\d)?$/;

let cachedMonthsByName: Map<string, string> | undefined;

/** Returns the month that `word` names, as MM. */
function findNamedMonth(word: string | undefined): string | undefined {
  cachedMonthsByName ??= new Map(
    Array.from({ length: 12 }).flatMap((_, monthIndex) =>
      getMonthNames(monthIndex).map((name) => [name, String(monthIndex + 1).padStart(2, '0')] as const),
    ),
  );
  return cachedMonthsByName.get(word ?? '');
}

/** Finds the month of the year at `yearIndex` in "Dec 2026", "Dec 5, 2026", "2026 Dec", "2026-12" and "05.12.2026". */
function findMonthOfYear(tokens: readonly string[], yearIndex: number): string | undefined {
  const [secondBefore, before, after] = [tokens[yearIndex - 2], tokens[yearIndex - 1], tokens[yearIndex + 1]];
  return (
    findNamedMonth(before) ??
    (DAY_NUMBER.test(before) ? findNamedMonth(secondBefore) : undefined) ??
    findNamedMonth(after) ??
    [before, after].find((token) => MONTH_NUMBER.test(token))
  );
}

/**
 * Returns the periods that folded words mention, each between spaces: `YYYY`, `YYYY-MM`, and `-MM` for a month that is
 * named in a text without any year. Returns `null` when there are none.
 */
export function extractPeriods(foldedWords: string): string | null {
  const tokens = foldedWords.match(NUMBER_OR_WORD) ?? [];
  const periods = tokens.flatMap((token, index) => {
    const [, year, month] = YEAR.test(token)
      ? [token, token, findMonthOfYear(tokens, index)]
      : (COMPACT_DATE.exec(token) ?? []);
    if (!year) return [];
    return month ? [year, `${year}-${month}`] : [year];
  });
  if (periods.length === 0)
    periods.push(...tokens.flatMap((token) => findNamedMonth(token) ?? []).map((month) => `-${month}`));
  return periods.length > 0 ? ` ${[...new Set(periods)].join(' ')} ` : null;
}
