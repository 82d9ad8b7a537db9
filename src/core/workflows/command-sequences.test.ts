import { cpSync } from 'node:fs';
import fc from 'fast-check';
import { createFixtureRecords, ignoreRefusal, pickCall } from '../../../test/consistency/picker';
import { assertTransition, commands } from '../../../test/consistency/registry';
import { assertInvariants, listDifferences, readState } from '../../../test/consistency/state';
import { createTemporaryDirectory, createTestStore } from '../../../test/core';

const commandNames = Object.keys(commands);
const stepArbitrary = fc.record({
  commandName: fc.constantFrom(...commandNames),
  seed: fc.nat(),
  callCount: fc.constantFrom(1, 1, 2),
});
const batchArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 4 });

/** Picks all arguments from one state, then starts every call at once. A call made twice is a double tap. */
async function runConcurrently(store, steps) {
  const calls = [];
  for (const { commandName, seed, callCount } of steps) {
    const call = await pickCall(store, commandName, seed);
    if (call) calls.push(...Array(callCount).fill({ commandName, call }));
  }
  return Promise.all(
    calls.map(async ({ commandName, call }) => {
      const [isCommitted, state] = await Promise.all([
        store.runCommand(...call).then(() => true, ignoreRefusal),
        store.runQuery(readState),
      ]);
      return { commandName, isCommitted, state };
    }),
  );
}

test.each([
  ['ios', 1],
  ['android', 2],
])('random command sequences keep every invariant with %s number binding', async (numberBinding, seed) => {
  const fixtureStore = await createTestStore({ numberBinding });
  await createFixtureRecords(fixtureStore);
  await fixtureStore.close();
  const committedNames = new Set();
  const property = fc.asyncProperty(
    fc.array(batchArbitrary, { maxLength: 30, size: 'max' }),
    async (batches) => {
      const directory = createTemporaryDirectory();
      cpSync(fixtureStore.directory, directory, { recursive: true });
      const store = await createTestStore({ numberBinding, directory });
      let previousState = await store.runQuery(readState);
      for (const steps of batches) {
        for (const { commandName, isCommitted, state } of await runConcurrently(store, steps)) {
          if (isCommitted) committedNames.add(commandName);
          expect(isCommitted ? [] : listDifferences(state, previousState)).toEqual([]);
          assertTransition(previousState, state);
          previousState = state;
        }
        await store.runQuery(assertInvariants);
      }
    },
  );
  await fc.assert(property, {
    seed,
    numRuns: 8,
    endOnFailure: true,
    unbiased: true,
    includeErrorInReport: true,
  });
  expect(committedNames.size).toBeGreaterThan(commandNames.length * 0.75);
});
