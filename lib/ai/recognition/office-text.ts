/** The ZIP entry that holds the body of each office format. */
export const OFFICE_BODY_ENTRIES = { docx: 'word/document.xml', odt: 'content.xml' };

// Field codes, deleted revisions and drawing offsets are character data that the document does not show.
const HIDDEN_ELEMENT_END = /^\/(w:instrText|w:delText|wp:posOffset|wp:align)$/;
const LINE_BREAK_TAG = /^(\/(w:p|text:p|text:h)$|(w:br|w:cr|text:line-break)[\s/])/;
const SPACE_TAG = /^(w:tab|text:tab|text:s)[\s/]/;
const NAMED_ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

function decodeEntities(text: string): string {
  return text.replace(/&(?:(amp|lt|gt|quot|apos)|#(x[0-9a-fA-F]{1,5}|\d{1,6}));/g, (_entity, name, codePoint) =>
    name ? NAMED_ENTITIES[name] : String.fromCodePoint(Number(`0${codePoint}`)),
  );
}

function convertTag(tag: string): string {
  if (LINE_BREAK_TAG.test(tag)) return '\n';
  return SPACE_TAG.test(tag) ? ' ' : '';
}

/** Returns the visible text of a DOCX or ODT body, one paragraph a line. `xml` may be truncated. */
export function extractOfficeText(xml: string): string {
  const text = xml.replace(/([^<]*)(?:<([^>]*)>?|$)/g, (_match, characterData: string, tag: string = '') =>
    HIDDEN_ELEMENT_END.test(tag) ? '' : characterData + convertTag(tag),
  );
  return decodeEntities(text).trim();
}
