import { AMBIGUOUS_KINSHIP_TERMS, KINSHIP_TERMS, NAME_PREFIXES, NAME_SUFFIXES } from '@/data/assistant/kinship-terms';
import type { Contact } from '@/lib/services/assistant/contact-book';
import { extractWords } from '@/lib/text/phonetic-key';
import { forEachInSlices } from '@/lib/time-slices';

import { compareNameMatches, createNameMatcher, MATCH_QUALITY, type NameMatch } from './name-matching';

const MAX_CONTACT_COUNT = 20;

const RELATIVE_BY_TERM = new Map(
  Object.entries(KINSHIP_TERMS).flatMap(([relative, terms]) => extractWords(terms).map((term) => [term, relative])),
);
const AMBIGUOUS_TERMS = new Set(extractWords(AMBIGUOUS_KINSHIP_TERMS));
const PREFIXES = new Set(extractWords(NAME_PREFIXES));
const SUFFIXES = new Set(extractWords(NAME_SUFFIXES));

export interface ContactRanking {
  /** The contacts that match equally well, best first. */
  contacts: Contact[];
  /** False when `contacts` only resemble the query, so the user must confirm even a single one. */
  isCertain: boolean;
}

type ContactMatcher = (names: string[]) => NameMatch | null;

/** A nickname outranks a given name, which outranks a family name. */
function listNames({ nicknames, givenName, familyName, displayName }: Contact): string[] {
  return [nicknames.join(' '), givenName, familyName, displayName];
}

/** A word by itself stays: "ma" is a prefix in "ma maman" and a name alone. */
function removeAffixes(words: string[]): string[] {
  const nameWords = words.length > 1 && PREFIXES.has(words[0]) ? words.slice(1) : words;
  return nameWords.filter((word, wordIndex) => wordIndex === 0 || !SUFFIXES.has(word));
}

/** Matches contacts saved under any term for the same relative. "Priya's Mom" is only an approximate match for "mom". */
function createRelativeMatcher(queryTerm: string): ContactMatcher {
  const relative = RELATIVE_BY_TERM.get(queryTerm);
  const isRelative = (term: string): boolean => RELATIVE_BY_TERM.get(term) === relative;

  function getQuality(name: string): number {
    const words = removeAffixes(extractWords(name));
    const term = words.join('');
    if (term === queryTerm) return MATCH_QUALITY.exact;
    if (!isRelative(term)) return words.some(isRelative) ? MATCH_QUALITY.approximate : Infinity;
    return AMBIGUOUS_TERMS.has(term) || AMBIGUOUS_TERMS.has(queryTerm)
      ? MATCH_QUALITY.approximate
      : MATCH_QUALITY.phonetic;
  }

  return ([nickname, , , displayName]) => {
    const qualities = [nickname, displayName].map(getQuality);
    const quality = Math.min(...qualities);
    return quality === Infinity ? null : { quality, nameIndex: qualities.indexOf(quality), isWholeName: true };
  };
}

async function selectBestContacts(
  contacts: readonly Contact[],
  matchNames: ContactMatcher,
): Promise<ContactRanking | null> {
  const matches: (NameMatch & { contact: Contact })[] = [];
  await forEachInSlices(contacts, (contact) => {
    const match = matchNames(listNames(contact));
    if (match) matches.push({ ...match, contact });
  });
  matches.sort(
    (first, second) =>
      compareNameMatches(first, second) || Number(second.contact.isStarred) - Number(first.contact.isStarred),
  );
  if (matches.length === 0) return null;
  // Speech recognition picks a spelling at random, so "Sara" and "Sarah" are both offered.
  const worstQuality = Math.max(matches[0].quality, MATCH_QUALITY.phonetic);
  return {
    contacts: matches
      .filter(({ quality }) => quality <= worstQuality)
      .slice(0, MAX_CONTACT_COUNT)
      .map(({ contact }) => contact),
    isCertain: worstQuality < MATCH_QUALITY.approximate,
  };
}

/** Finds the contacts that `contactQuery` names, across scripts, spellings and kinship terms. */
export async function rankContacts(contacts: readonly Contact[], contactQuery: string): Promise<ContactRanking> {
  const words = removeAffixes(extractWords(contactQuery));
  const joinedWords = words.join('');
  const ranking =
    (RELATIVE_BY_TERM.has(joinedWords)
      ? await selectBestContacts(contacts, createRelativeMatcher(joinedWords))
      : null) ?? (await selectBestContacts(contacts, createNameMatcher(words)));
  if (ranking) return ranking;

  // "my brother Paul" means Paul, but "Paul's brother" does not, so these are suggestions.
  const nameWords = words.filter((word) => !RELATIVE_BY_TERM.has(word));
  const suggestions = await selectBestContacts(contacts, createNameMatcher(nameWords));
  return { contacts: suggestions?.contacts ?? [], isCertain: false };
}
