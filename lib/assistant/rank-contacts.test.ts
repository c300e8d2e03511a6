import fc from 'fast-check';

import { createContact } from '@/dev/stand-ins/assistant/contact-book';

import { rankContacts } from './rank-contacts';

async function rankNames(displayNames: string[], contactQuery: string) {
  const { contacts, isCertain } = await rankContacts(
    displayNames.map((displayName) => createContact(displayName)),
    contactQuery,
  );
  return { names: contacts.map((contact) => contact.displayName), isCertain };
}

const OTHER_NAMES = ['Mohan Lal', 'Tom Baker', 'Mita Sen', 'Papa', 'Rama Iyer'];

test.each([
  ['mom', 'Mom'],
  ['mummy', 'Mom'],
  ['मम्मी', 'Mom'],
  ['ma maman', 'Mom'],
  ['my mother', 'Mummy ji ❤️'],
  ['அம்மா', 'माँ'],
  ['ma', 'Mom'],
  ['mama', 'Mama'],
  ['grand-mère', 'Mamie'],
])('the kinship term %s finds %s', async (contactQuery, displayName) => {
  expect(await rankNames([...OTHER_NAMES, displayName], contactQuery)).toEqual({
    names: [displayName],
    isCertain: true,
  });
});

test.each([
  ['रवि', 'Ravi Kumar'],
  ['rajesh', 'राजेश वर्मा'],
  ['सीमा', 'Seema'],
  ['पूजा शर्मा', 'Pooja Sharma'],
  ['puja', 'Pooja Sharma'],
  ['अमित', 'Amit Shah'],
  ['प्रिया', 'Priya Nair'],
  ['लक्ष्मी', 'Laxmi'],
  ['राम', 'Ram Prasad'],
  ['সুনীতা', 'Sunita'],
  ['ரவி', 'Ravi Kumar'],
  ['chloe', 'Chloé Martin'],
  ['Mueller', 'Felix Müller'],
  ['jean pierre', 'Jean-Pierre Roux'],
  ['sharma ji', 'Anil Sharma'],
  ['kumar ravi', 'Ravi Kumar'],
])('%s finds %s across scripts and spellings', async (contactQuery, displayName) => {
  expect(await rankNames([...OTHER_NAMES, displayName], contactQuery)).toEqual({
    names: [displayName],
    isCertain: true,
  });
});

test.each([
  ['Alex', 'Alexander Roth'],
  ['Mathlde', 'Mathilde Roy'],
  ['عمران', 'Imran Khan'],
  ['mom', 'Priya’s Mom'],
  ['mama', 'Mom'],
  ['dadi', 'Nani'],
  ['Paul’s sister', 'Paul S'],
  ['my brother Paul', 'Paul Smith'],
])('%s only suggests %s', async (contactQuery, displayName) => {
  expect(await rankNames([...OTHER_NAMES, displayName], contactQuery)).toEqual({
    names: [displayName],
    isCertain: false,
  });
});

test('offers a given name before the same family name', async () => {
  expect((await rankNames(['Jean Camille', 'Camille Laurent'], 'Camille')).names).toEqual([
    'Camille Laurent',
    'Jean Camille',
  ]);
});

test('ranks a nickname above a given name and a family name', async () => {
  const contacts = [
    createContact('Jean Camille'),
    createContact('Camille Laurent'),
    createContact('Marie Dubois', undefined, { nicknames: ['Camille'] }),
  ];

  const names = (await rankContacts(contacts, 'Camille')).contacts.map((contact) => contact.displayName);

  expect(names).toEqual(['Marie Dubois', 'Camille Laurent', 'Jean Camille']);
});

test('ranks a starred contact first among equal matches', async () => {
  const contacts = [createContact('Priya Nair'), createContact('Priya Sharma', undefined, { isStarred: true })];

  expect((await rankContacts(contacts, 'priya')).contacts[0].displayName).toBe('Priya Sharma');
});

test('offers both spellings of a name that sounds the same', async () => {
  expect((await rankNames(['Sarah Lee', 'Sara Ali'], 'sara')).names).toEqual(['Sara Ali', 'Sarah Lee']);
});

test('prefers the user’s own relative to someone else’s', async () => {
  expect(await rankNames(['Priya’s Mom', 'Mummy'], 'mom')).toEqual({ names: ['Mummy'], isCertain: true });
});

test('leaves out approximate matches when a name matches exactly', async () => {
  expect((await rankNames(['Ravindra Jain', 'Ravi Kumar'], 'ravi')).names).toEqual(['Ravi Kumar']);
});

test.each(['Zoltan', '', '!?', 'grandpa', 'क्'])('finds nobody for "%s"', async (contactQuery) => {
  expect((await rankNames([...OTHER_NAMES, ''], contactQuery)).names).toEqual([]);
});

test('always finds a contact by its full name', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.stringMatching(/^[A-Za-zéüकमलरा]{2,9}( [A-Za-z]{2,9})?$/).filter((name) => !/^ा/.test(name)),
      async (displayName) => {
        expect((await rankNames([...OTHER_NAMES, displayName], displayName)).names).toContain(displayName);
      },
    ),
    { seed: 1 },
  );
});
