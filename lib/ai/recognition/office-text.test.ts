import { extractOfficeText } from './office-text';

const createRun = (text: string): string => `<w:r><w:t xml:space="preserve">${text}</w:t></w:r>`;
const createParagraph = (text: string): string => `<w:p>${createRun(text)}</w:p>`;
const createRow = (...texts: string[]): string =>
  `<w:tr>${texts.map((text) => `<w:tc>${createParagraph(text)}</w:tc>`).join('')}</w:tr>`;

describe('in a DOCX', () => {
  test.each([
    ['a word continues across runs', createRun('Mül') + createRun('ler'), 'Müller'],
    ['entities are decoded', createRun('S&#246;hne &amp; &lt;Co&gt; &#x20AC;'), 'Söhne & <Co> €'],
    ['indentation of the XML is not text', `${createRun('12')}\n  ${createRun('50')}`, '1250'],
    ['a no-break hyphen stays a hyphen', `${createRun('12')}<w:noBreakHyphen/>${createRun('2026')}`, '12-2026'],
    ['a field code is left out', `<w:instrText>PAGE</w:instrText>${createRun('3')}`, '3'],
    ['a deleted revision is left out', `<w:del><w:delText>700</w:delText></w:del>${createRun('800')}`, '800'],
    ['moved text appears once', `<w:moveFrom>${createRun('800')}</w:moveFrom>${createRun('800')}`, '800'],
    ['a text box appears once', `${createRun('800')}<mc:Fallback>${createRun('800')}</mc:Fallback>`, '800'],
    ['the size of a drawing is not text', `${createRun('800')}<wp14:pctWidth>0</wp14:pctWidth>`, '800'],
    ['a table row is one line', createRow('Rent', '800') + createRow('Gas', '40'), 'Rent\t800\t\nGas\t40'],
    ['a tag that the size limit cut is left out', `${createParagraph('Rent')}<w:p><w:r><w:t xml:sp`, 'Rent'],
  ])('%s', async (_title, xml, expectedText) => {
    expect(await extractOfficeText(xml)).toBe(expectedText);
  });
});

describe('in an ODT', () => {
  test.each([
    ['a heading is a line', '<text:h text:outline-level="1">Bail</text:h><text:p>Loyer</text:p>', 'Bail\nLoyer'],
    ['an empty paragraph opens no text', '<text:p/>\n  <text:p>Loyer<text:s text:c="2"/>800</text:p>\n x', 'Loyer 800'],
    [
      'a deleted revision is left out',
      '<text:tracked-changes><text:p>700</text:p></text:tracked-changes><text:p>800</text:p>',
      '800',
    ],
    [
      'a comment is left out',
      '<text:p>8<office:annotation><dc:date>2026</dc:date><text:p>Why?</text:p></office:annotation>00</text:p>',
      '800',
    ],
    [
      'a footnote mark does not join the number before it',
      '<text:p>800<text:note><text:note-citation>1</text:note-citation><text:p>Net</text:p></text:note></text:p>',
      '800 Net',
    ],
  ])('%s', async (_title, xml, expectedText) => {
    expect(await extractOfficeText(xml)).toBe(expectedText);
  });
});
