import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { readTables } from '../tables';
import { invariants } from './registry';

/** Returns the schema, the format version and the result of `readTables`. */
export async function readState(database) {
  return {
    schema: await database.selectFrom('sqlite_schema').select('sql').orderBy('name').execute(),
    formatVersion: (await sql`pragma user_version`.execute(database)).rows,
    ...(await readTables(database)),
  };
}

export function listDifferences(state, expectedState) {
  return Object.keys({ ...state, ...expectedState }).filter(
    (key) => JSON.stringify(state[key]) !== JSON.stringify(expectedState[key]),
  );
}

/** Returns the index of the first of `expectedStates` that equals `state`, and throws if there is none. */
export function matchState(state, expectedStates) {
  const differences = expectedStates.map((expectedState) => listDifferences(state, expectedState));
  const index = differences.findIndex((keys) => keys.length === 0);
  assert.ok(index >= 0, `the state differs from each expected state, in ${JSON.stringify(differences)}`);
  return index;
}

export async function assertInvariants(database) {
  for (const [description, query] of Object.entries(invariants)) {
    const { rows } = await sql.raw(query).execute(database);
    assert.ok(rows.length === 0, `"${description}" is violated by ${JSON.stringify(rows[0])}`);
  }
}
