import type { FileIndex } from '@/lib/file-index/file-index';
import { extractWords, getConsonantKey, getPhoneticKey } from '@/lib/text/phonetic-key';
import { hasRomanizableLetters } from '@/lib/text/romanize-text';
import { filterInSlices } from '@/lib/time-slices';

function createKeyMatcher(name: string, getKey: (foldedWord: string) => string): (otherName: string) => boolean {
  const getNameKey = (text: string): string => extractWords(text).map(getKey).join(' ');
  const key = getNameKey(name);
  return (otherName) => getNameKey(otherName) === key;
}

/** Returns the directory names in the other script that sound most like `name`: "Tax" for "टैक्स", or the reverse. */
export async function findTransliteratedNames(fileIndex: FileIndex, name: string): Promise<string[]> {
  const isLatin = !hasRomanizableLetters(name);
  const hasSameConsonants = createKeyMatcher(name, getConsonantKey);
  const names = await filterInSlices(
    await fileIndex.listDirectoryNames(),
    (otherName) => hasRomanizableLetters(otherName) === isLatin && hasSameConsonants(otherName),
  );
  const closestNames = names.filter(createKeyMatcher(name, getPhoneticKey));
  return closestNames.length > 0 ? closestNames : names;
}
