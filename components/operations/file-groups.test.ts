import { groupFiles } from './file-groups';

function createFiles(directoryNames: string) {
  return [...directoryNames].map((name, index) => ({
    path: `/${name}/${index}`,
    name,
    isDirectory: false,
    sizeBytes: 1,
    modifiedAt: 0,
  }));
}

test('small groups beyond the limit are folded into one', async () => {
  const { groups } = await groupFiles(createFiles('abbcdefgh'), (file) => ({ label: file.name }), 'other');

  expect(groups.map(({ label, files }) => `${label} ${files.length}`)).toEqual([
    'b 2',
    'a 1',
    'c 1',
    'd 1',
    'e 1',
    'other 3',
  ]);
});

test('a group that starts deselected is never folded', async () => {
  const { groups } = await groupFiles(
    createFiles('abcdefgh'),
    (file) => ({ label: file.name, isSelected: file.name !== 'h' }),
    'other',
  );

  expect(groups.map((group) => group.label)).toContain('h');
});
