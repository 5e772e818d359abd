import { FakeSqlite } from '@testing/FakeSqlite';

import { applyMigrations, openDatabase } from './database';
import { MIGRATIONS } from './migrations';

const readVersion = async (sql) =>
  (await sql.getFirstAsync('PRAGMA user_version', [])).user_version;

const listTables = (sql) =>
  sql.getAllAsync(
    `SELECT tables.name, group_concat(columns.name) AS columnList, group_concat(1) AS valueList
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND tables.name NOT LIKE 'sqlite%'
     GROUP BY tables.rowid ORDER BY tables.rowid`,
    [],
  );

const readRows = (sql, tables) =>
  Promise.all(
    tables.map(({ name, columnList }) => sql.getAllAsync(`SELECT ${columnList} FROM ${name}`, [])),
  );

/** Returns a file at `version` with one row in every table. */
async function createPopulatedFile(version) {
  const sql = await new FakeSqlite().openConnection('test.db');
  await sql.execAsync('PRAGMA foreign_keys = ON');
  await applyMigrations(sql, MIGRATIONS.slice(0, version));
  const tables = await listTables(sql);
  for (const { name, valueList } of tables) {
    await sql.execAsync(`INSERT INTO ${name} VALUES (${valueList})`);
  }
  return { sql, tables, rows: await readRows(sql, tables) };
}

test.each(MIGRATIONS.map((_migration, index) => index + 1))(
  'a populated file at version %d reaches the latest version with its rows',
  async (version) => {
    const { sql, tables, rows } = await createPopulatedFile(version);

    await applyMigrations(sql, MIGRATIONS);

    expect(await readVersion(sql)).toBe(MIGRATIONS.length);
    expect(await readRows(sql, tables)).toEqual(rows);
  },
);

test('a failed migration rolls back, and the ones before it stay', async () => {
  const { sql, tables, rows } = await createPopulatedFile(1);
  const failingMigration = 'DELETE FROM operations; DROP TABLE users; SELECT * FROM missing';

  await expect(applyMigrations(sql, [...MIGRATIONS, failingMigration])).rejects.toThrow('missing');

  expect(await readVersion(sql)).toBe(MIGRATIONS.length);
  expect(await readRows(sql, tables)).toEqual(rows);
});

test('a transaction that SQLite rolled back by itself reports the original error', async () => {
  const database = await openDatabase(new FakeSqlite(), 'member');

  const result = database.runTransaction((sql) =>
    sql.execAsync(`INSERT OR ROLLBACK INTO users VALUES ('member', NULL)`),
  );

  await expect(result).rejects.toThrow('NOT NULL');
});
