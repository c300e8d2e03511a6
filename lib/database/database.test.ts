import { createHash } from 'node:crypto';

import { createTestPhone } from '@/tests/utilities/test-phone';

import { MIGRATIONS } from './migrations';
import { openDatabase } from './open-database';

const VERSION_1 = 'CREATE TABLE notes (text TEXT)';

async function createDriver() {
  return (await createTestPhone()).services.databaseDriver;
}

test('the migration of schema version 1 is unchanged', () => {
  // Phones that have run it never run it again. To change the schema, append a migration.
  expect(createHash('sha256').update(MIGRATIONS[0]).digest('hex')).toBe(
    '2728c3539028642ed706f65db57e4a4c0c0cb3c2f2009b18dc36c8aa9a289b35',
  );
});

test('a later migration keeps the rows of an earlier version', async () => {
  const driver = await createDriver();
  await (await openDatabase(driver, [VERSION_1])).executeStatement("INSERT INTO notes VALUES ('kept')");
  const database = await openDatabase(driver, [VERSION_1, 'ALTER TABLE notes ADD COLUMN tag TEXT']);
  expect(await database.queryRows('SELECT * FROM notes')).toEqual([{ text: 'kept', tag: null }]);
});

test('a failed migration leaves the previous version', async () => {
  const driver = await createDriver();
  await expect(openDatabase(driver, [VERSION_1, 'DROP TABLE notes; NOT SQL'])).rejects.toThrow('syntax error');
  expect(await (await openDatabase(driver, [VERSION_1])).queryRows('SELECT * FROM notes')).toEqual([]);
});

test('a database from a newer release is refused', async () => {
  const driver = await createDriver();
  await openDatabase(driver, [VERSION_1]);
  await expect(openDatabase(driver, [])).rejects.toMatchObject({ code: 'database_too_new' });
});

test('a concurrent statement survives the rollback of a transaction', async () => {
  const database = await openDatabase(await createDriver(), [VERSION_1]);
  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.executeStatement("INSERT INTO notes VALUES ('rolled back')");
      throw new Error('Injected failure');
    }),
    database.executeStatement("INSERT INTO notes VALUES ('kept')"),
  ]);
  expect(await database.queryRows('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
});
