import { getConcept, hasConcept, isNumeral, type Span, type Term } from '@/lib/intent/sentence';

export interface NumberSlot extends Span {
  value: number;
}

const FRACTION_PREFIXES = { halfMore: 0.5, quarterMore: 0.25, quarterLess: -0.25 } as const;
const FRACTION_PREFIX_CONCEPTS = ['halfMore', 'quarterMore', 'quarterLess'] as const;
const MAX_NUMBER_TERMS = 5;

export function getNumberValue(term: Term | undefined): number | null {
  return term && hasConcept(term, 'number') ? term.value : null;
}

/** Reads "25", "twenty five" or "two hundred fifty". "seven thirty" is two numbers. */
function readCardinal(terms: Term[], start: number): NumberSlot | null {
  let value = getNumberValue(terms[start]);
  if (value === null) return null;
  let end = start + 1;
  for (; end < start + MAX_NUMBER_TERMS && !isNumeral(terms[end]); end += 1) {
    const nextValue = getNumberValue(terms[end]);
    if (nextValue === null) break;
    const isTensAndUnit = value >= 20 && value % 10 === 0 && nextValue < 10;
    const isHundredsAndRest = value % 100 === 0 && nextValue < 100;
    if (nextValue >= 100 && value < 100) value *= nextValue;
    else if (!isNumeral(terms[start]) && (isTensAndUnit || isHundredsAndRest)) value += nextValue;
    else break;
  }
  return { value, start, end };
}

/** Reads "half", "half a" or "a quarter of an". */
export function readFraction(terms: Term[], start: number): NumberSlot | null {
  const fractionIndex = getNumberValue(terms[start]) === 1 && !isNumeral(terms[start]) ? start + 1 : start;
  if (!hasConcept(terms[fractionIndex], 'half', 'quarter')) return null;
  let end = fractionIndex + 1;
  if (hasConcept(terms[end], 'of')) end += 1;
  if (getNumberValue(terms[end]) === 1 && hasConcept(terms[end], 'article')) end += 1;
  return { value: hasConcept(terms[fractionIndex], 'half') ? 0.5 : 0.25, start, end };
}

/** Reads the number that starts at `start`, with its fraction: "one and a half", "one point five", "saade teen". */
export function readNumber(terms: Term[], start: number): NumberSlot | null {
  const prefix = getConcept(terms[start], FRACTION_PREFIX_CONCEPTS);
  if (prefix) {
    const base = readCardinal(terms, start + 1) ?? { value: 1, end: start + 1 };
    return { value: base.value + FRACTION_PREFIXES[prefix], start, end: base.end };
  }
  const number = readFraction(terms, start) ?? readCardinal(terms, start);
  if (!number) return null;
  const fraction = hasConcept(terms[number.end], 'and') ? readFraction(terms, number.end + 1) : null;
  if (fraction) return { value: number.value + fraction.value, start, end: fraction.end };
  const decimals = hasConcept(terms[number.end], 'decimalPoint') ? readCardinal(terms, number.end + 1) : null;
  if (!decimals) return number;
  return { value: number.value + decimals.value / 10 ** String(decimals.value).length, start, end: decimals.end };
}

/** Reads the longest number that ends just before `end`. */
export function readNumberBefore(terms: Term[], end: number): NumberSlot | null {
  for (let start = Math.max(0, end - MAX_NUMBER_TERMS); start < end; start += 1) {
    const number = readNumber(terms, start);
    if (number?.end === end) return number;
  }
  return null;
}

/** Returns how many of its unit of time the term stands for. */
export function getUnitMultiple(term: Term | undefined): number {
  return hasConcept(term, 'fortnight') ? 2 : 1;
}
