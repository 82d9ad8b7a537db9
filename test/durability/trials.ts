import assert from 'node:assert/strict';
import { ignoreRefusal, pickCall } from '../consistency/picker';
import { commands, scenarios } from '../consistency/registry';
import { listDifferences, matchState, readState } from '../consistency/state';
import { readCommittedState, runOnFixtureCopy } from './stores';

const MAX_SEED = 100;

/** Runs every command and scenario without a fault, to learn its calls and the states before and after it. */
export async function createTrials(fixture) {
  const trials = [];
  for (const name of Object.keys(commands)) trials.push(await createCommandTrial(fixture, name));
  for (const [name, prepareWork] of Object.entries(scenarios))
    trials.push(await createTrial({ fixture, name, prepareWork, canFailAfterCommit: true }));
  return trials;
}

/** Repeats `trial` with `fault`, checks the state that it leaves, and returns the error that it reported, if any. */
export function runTrial({ fixture, prepareWork, oldState, newState, canFailAfterCommit }, fault) {
  return runOnFixtureCopy(fixture, async (store) => {
    store.startStep(1);
    const runWork = await prepareWork(store);
    store.setFault(fault);
    const [{ reason: error }] = await Promise.allSettled([runWork()]);
    store.setFault(null);

    const statesAfterError = canFailAfterCommit ? [oldState, newState] : [oldState];
    const stateIndex = matchState(
      await readCommittedState(store.directory),
      error ? statesAfterError : [newState],
    );
    await runWork.assertOutcome?.(error);
    // The store must also be able to start its next transaction, and see no partial write in it.
    if (error && stateIndex === 0)
      matchState(await store.runCommand(({ transaction }) => readState(transaction)), [oldState]);
    return error;
  });
}

async function createCommandTrial(fixture, name) {
  for (let seed = 1; seed <= MAX_SEED; seed++) {
    async function prepareWork(store) {
      const call = await pickCall(store, name, seed);
      return () => call && store.runCommand(...call);
    }
    const trial = await createTrial({ fixture, name, prepareWork }).catch(ignoreRefusal);
    if (trial && listDifferences(trial.oldState, trial.newState).length > 0) return trial;
  }
  assert.fail(`${name} changes nothing with any seed up to ${MAX_SEED}; extend fixtureCommandNames`);
}

function createTrial(definition) {
  return runOnFixtureCopy(definition.fixture, async (store) => {
    store.startStep(1);
    const runWork = await definition.prepareWork(store);
    const oldState = await readCommittedState(store.directory);
    let callCount = 0;
    store.setFault((call) => {
      callCount++;
      return call.execute();
    });
    await runWork();
    return { ...definition, callCount, oldState, newState: await readCommittedState(store.directory) };
  });
}
