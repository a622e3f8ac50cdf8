import { createTestConnection } from '../../../test/support/createTestDatabase';
import { createDatabase } from './database';

let database;

beforeEach(async () => {
  database = createDatabase(createTestConnection());
  await database.runStatement('CREATE TABLE items (name TEXT)');
});

async function insertThenFail(connection) {
  await connection.runAsync('INSERT INTO items VALUES (?)', ['uncommitted']);
  await new Promise(setImmediate);
  throw new Error('task failed');
}

test('a failed transaction is rolled back', async () => {
  await expect(database.runTransaction(insertThenFail)).rejects.toThrow('task failed');

  expect(await database.getAll('SELECT name FROM items')).toEqual([]);
});

test('a write issued during a failing transaction is kept', async () => {
  await Promise.allSettled([
    database.runTransaction(insertThenFail),
    database.runStatement('INSERT INTO items VALUES (?)', ['concurrent']),
  ]);

  expect(await database.getAll('SELECT name FROM items')).toEqual([{ name: 'concurrent' }]);
});

test('a read never sees uncommitted rows', async () => {
  const [, read] = await Promise.allSettled([
    database.runTransaction(insertThenFail),
    new Promise(setImmediate).then(() => database.getAll('SELECT name FROM items')),
  ]);

  expect(read.value).toEqual([]);
});

test('a full disk is reported as such, although SQLite has already rolled back', async () => {
  await database.getFirst('PRAGMA max_page_count = 3');

  const transaction = database.runTransaction((connection) =>
    connection.runAsync('INSERT INTO items VALUES (?)', ['x'.repeat(100_000)]),
  );

  await expect(transaction).rejects.toThrow('disk is full');
});
