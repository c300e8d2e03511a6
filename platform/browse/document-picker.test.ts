import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

import { documentPicker } from './document-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const URI = 'content://com.android.externalstorage.documents/document/5E6F-7A8B%3ABill%20%231.pdf';
const ASSET: DocumentPickerAsset = {
  uri: URI,
  name: 'Bill #1.pdf',
  size: 5 * 2 ** 30,
  lastModified: 1_700_000_000_750,
};

function pickAssets(...assets: DocumentPickerAsset[]) {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return documentPicker.pickDocuments();
}

test('describes a document by its encoded URI, with its mtime in whole seconds', async () => {
  expect(await pickAssets(ASSET)).toEqual([
    { path: URI, name: 'Bill #1.pdf', isDirectory: false, sizeBytes: 5 * 2 ** 30, modifiedAt: 1_700_000_000_000 },
  ]);
});

test('gives a size of 0 when the provider reports none', async () => {
  // The library's type says undefined, but its Android module sends null.
  expect(await pickAssets({ ...ASSET, size: null as never })).toMatchObject([{ sizeBytes: 0 }]);
});

test('leaves the copying to the operation engine', async () => {
  await pickAssets(ASSET);

  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ copyToCacheDirectory: false }));
});

test('returns no documents when the picker is dismissed', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocuments()).toEqual([]);
});
