import { getPreviewKind } from './preview-kind';

test.each([
  ['text', ['notes.TXT', 'budget.csv', 'README.md', 'server.log', 'data.json', 'film.srt', 'contact.vcf', 'song.lrc']],
  ['unsupported', ['letter.docx', 'letter.rtf', 'bundle.xapk', 'msgstore.db.crypt14', 'LICENSE']],
  ['app', ['metro.apk']],
])('the preview kind is %s for %j', (kind, names) => {
  expect(names.map(getPreviewKind)).toEqual(names.map(() => kind));
});
