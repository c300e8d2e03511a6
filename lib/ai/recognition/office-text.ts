import { forEachInSlices } from '@/lib/time-slices';

/** Character data outside these elements is markup: field codes, deleted revisions, drawing offsets, indentation. */
const TEXT_ELEMENTS = new Set(['w:t', 'm:t', 'text:p', 'text:h']);
/** These hold text that the page does not show, or that it shows elsewhere. */
const HIDDEN_ELEMENTS = new Set([
  'w:moveFrom',
  'mc:Fallback',
  'text:tracked-changes',
  'text:note-citation',
  'office:annotation',
  'office:binary-data',
  'svg:title',
  'svg:desc',
]);
const CELL_SEPARATOR = '\t';
/** The character that stands for the start of an element, or with '/' for its end. */
const CHARACTERS_BY_TAG = new Map([
  ...['/w:p', '/w:tr', 'w:br', 'w:cr'].map((tag) => [tag, '\n'] as const),
  ...['/text:p', '/text:h', '/table:table-row', 'text:line-break'].map((tag) => [tag, '\n'] as const),
  ...['w:tab', 'text:tab', 'text:s', 'text:note'].map((tag) => [tag, ' '] as const),
  ...['/w:tc', '/table:table-cell'].map((tag) => [tag, CELL_SEPARATOR] as const),
  ['w:noBreakHyphen', '-'],
]);
const TAG_NAME = /^(\/?)([^\s/>]*)/;
const NAMED_ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

function decodeEntities(text: string): string {
  return text.replace(/&(?:(amp|lt|gt|quot|apos)|#(x[0-9a-fA-F]{1,5}|\d{1,6}));/g, (_entity, name, codePoint) =>
    name ? NAMED_ENTITIES[name] : String.fromCodePoint(Number(`0${codePoint}`)),
  );
}

/** Returns the visible text of a DOCX or ODT body: a paragraph or a table row a line. `xml` may be truncated. */
export async function extractOfficeText(xml: string): Promise<string> {
  const parts: string[] = [];
  let textDepth = 0;
  let hiddenDepth = 0;

  /** `markup` is a tag without its '<', and the character data after it. */
  function readMarkup(markup: string): void {
    const tagEnd = markup.indexOf('>');
    if (tagEnd < 0) return;
    const [tag, endMark, name] = TAG_NAME.exec(markup)!;
    const openingChange = markup[tagEnd - 1] === '/' ? 0 : 1;
    const depthChange = endMark ? -1 : openingChange;
    if (TEXT_ELEMENTS.has(name)) textDepth += depthChange;
    if (HIDDEN_ELEMENTS.has(name)) hiddenDepth += depthChange;
    if (hiddenDepth > 0) return;

    const character = CHARACTERS_BY_TAG.get(tag);
    if (character === CELL_SEPARATOR && parts.at(-1) === '\n') parts.pop();
    if (character) parts.push(character);
    if (textDepth > 0 && tagEnd + 1 < markup.length) parts.push(decodeEntities(markup.slice(tagEnd + 1)));
  }

  await forEachInSlices(xml.split('<'), readMarkup);
  return parts.join('').trim();
}

/** Returns the entry name of a DOCX body, given the package's `_rels/.rels`. Word for the web uses `document2.xml`. */
export function findDocxBodyEntry(relationshipsXml: string): string | undefined {
  const relationship = relationshipsXml.split('<').find((markup) => /\/officeDocument["']/.test(markup));
  return /\sTarget=["']\/?([^"']+)/.exec(relationship ?? '')?.[1];
}
