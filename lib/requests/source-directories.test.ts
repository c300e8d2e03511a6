import type { FileFilters } from '@/lib/files/file-filters';
import { parseRequest } from '@/lib/intent/parse-request';
import { createFiles, createIndexedPhone } from '@/tests/utilities/indexed-phone';

import { resolveSourceDirectory } from './source-directories';

async function resolveFilters(text: string): Promise<FileFilters> {
  const { fileIndex } = await createIndexedPhone(
    createFiles('Pictures/Ladakh 2024/a.jpg', 'Pictures/Goa/b.jpg', 'Download/Goa.jpg', 'Download/Dossier médical.pdf'),
  );
  return (await resolveSourceDirectory(fileIndex, parseRequest(text, { now: new Date(2027, 0, 13) }))).filters;
}

test('name words that match no file become the directory that has them', async () => {
  expect(await resolveFilters('Ladakh photos')).toMatchObject({ directoryName: 'Ladakh 2024', text: null });
});

test('name words that match a file are kept', async () => {
  expect(await resolveFilters('Goa photos')).toMatchObject({ directoryName: null, text: 'Goa' });
});

test('a directory name is completed', async () => {
  expect(await resolveFilters('photos in the Ladakh folder')).toMatchObject({ directoryName: 'Ladakh 2024' });
});

test('a search for a directory that does not exist finds a file of that name', async () => {
  expect(await resolveFilters('mon dossier médical')).toMatchObject({ directoryName: null, text: 'médical' });
});

test('a confident trash is left as it was stated', async () => {
  expect(await resolveFilters('delete photos named Ladakh')).toMatchObject({ directoryName: null, text: 'Ladakh' });
});

test('the trash of a directory that does not exist is not offered for files of that name', async () => {
  expect(await resolveFilters('supprime le dossier médical')).toMatchObject({ directoryName: 'médical', text: null });
});
