import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { readPragma } from '../../src/core/database';
import { matchState, readState } from '../consistency/state';
import { prepareCommandStep } from './steps';
import { readCommittedState, runOnFixtureCopy } from './stores';
import { runTrial } from './trials';

const SEQUENCE_STEP_COUNT = 400;

/** Makes SQLite itself run out of space, in each trial at growing limits and then in a random sequence. */
export async function checkFullDisk({ fixture, trials }) {
  let failureCount = 0;
  for (const trial of trials) {
    for (let freePageCount = 0; ; freePageCount++) {
      const error = await runTrial(trial, createPageLimit(freePageCount)).catch((cause) => {
        throw new Error(`${trial.name} with ${freePageCount} free pages`, { cause });
      });
      if (!error) break;
      assertDiskFull(error);
      failureCount++;
    }
  }
  const retryCount = await runOnFixtureCopy(fixture, runSequenceOnFullDisk);
  assert.ok(failureCount > 0 && retryCount > 0, 'the page limit stopped no write');
  return `${failureCount + retryCount} failed writes, ${retryCount} of them repeated after freeing space`;
}

async function runSequenceOnFullDisk(store) {
  let retryCount = 0;
  for (let stepIndex = 1; stepIndex <= SEQUENCE_STEP_COUNT; stepIndex++) {
    const oldState = await store.runQuery(readState);
    const runStep = await prepareCommandStep(store, stepIndex);
    // SQLite raises the limit to the size of the file.
    await store.runQuery((database) => sql`pragma max_page_count = 1`.execute(database));
    await runStep().catch(async (error) => {
      assertDiskFull(error);
      matchState(await readCommittedState(store.directory), [oldState]);
      await store.runQuery((database) => sql`pragma max_page_count = 1000000`.execute(database));
      await runStep();
      retryCount++;
    });
  }
  matchState(await readCommittedState(store.directory), [await store.runQuery(readState)]);
  return retryCount;
}

/** Returns a fault that leaves each file `freePageCount` pages to grow by, from its first transaction on. */
function createPageLimit(freePageCount) {
  const limitedConnections = new Set();
  return async ({ sql: statement, connection, execute }) => {
    if (statement?.includes('BEGIN') && !limitedConnections.has(connection)) {
      limitedConnections.add(connection);
      // Drops the free pages within the file.
      await connection.executeScript('VACUUM');
      await connection.executeScript(
        `PRAGMA max_page_count = ${(await readPragma(connection, 'page_count')) + freePageCount}`,
      );
    }
    return execute();
  };
}

function assertDiskFull(error) {
  if (error.code !== 'SQLITE_FULL') throw error;
}
