import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { createRandom } from '../../src/core/workflows/sample-data/random';
import { matchState, readState } from '../consistency/state';
import { RESTORE_INTERVAL, isRestoreStep, prepareStep } from './steps';
import { copyFixture, readCommittedState, runOnFixtureCopy } from './stores';

const KILL_COUNT = process.env.CI ? 20 : 200;
/** Loading a writer takes far longer than its work, so the next ones load meanwhile. */
const PRELOADED_WRITER_COUNT = 3;

/**
 * Kills one writer after another on the same database, and compares what each leaves with a reference store
 * that runs the same steps undisturbed. A kill between two steps is checked but not counted.
 */
export function checkProcessKills({ fixture }) {
  const { backup } = fixture;
  return runOnFixtureCopy(fixture, async (referenceStore) => {
    const getReferenceStep = await createReference(referenceStore, backup);
    const directory = copyFixture(fixture);
    const random = createRandom(1);
    const writers = Array.from({ length: PRELOADED_WRITER_COUNT }, startWriter);
    const counts = { kills: 0, restores: 0, commits: 0 };
    let firstStepIndex = 1;
    try {
      while (counts.kills < KILL_COUNT) {
        const nextRestoreIndex = Math.ceil((firstStepIndex + 1) / RESTORE_INTERVAL) * RESTORE_INTERVAL;
        const targetIndex = Math.min(firstStepIndex + random.getInteger(1, 4), nextRestoreIndex);
        const delayMs = (await getReferenceStep(targetIndex)).durationMs * random.getFraction() * 2;
        const writer = writers.shift();
        writer.send({ directory, firstStepIndex, backup, targetIndex, delayMs });
        const { stepIndex, isAcknowledged } = await readLastLogEntry(writer);
        writers.push(startWriter());

        const expectedIndexes = isAcknowledged ? [stepIndex] : [stepIndex - 1, stepIndex];
        const expectedStates = [];
        for (const index of expectedIndexes) expectedStates.push((await getReferenceStep(index)).state);
        const foundIndex = expectedIndexes[matchState(await readCommittedState(directory), expectedStates)];
        firstStepIndex = foundIndex + 1;
        if (isAcknowledged) continue;
        counts.kills++;
        if (isRestoreStep(stepIndex)) counts.restores++;
        if (foundIndex === stepIndex) counts.commits++;
      }
    } finally {
      for (const writer of writers) writer.kill('SIGKILL');
    }
    return `${counts.kills} kills in mid-write, ${counts.restores} of them in a restore and ${counts.commits} past the commit`;
  });
}

function startWriter() {
  return fork(join(__dirname, 'writer-process.ts'), {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
}

async function readLastLogEntry(writer) {
  const [log, [exitCode, signal]] = await Promise.all([text(writer.stdout), once(writer, 'close')]);
  assert.equal(signal, 'SIGKILL', `the writer exited with code ${exitCode}`);
  const [event, stepIndex] = log.trim().split('\n').at(-1).split(' ');
  return { stepIndex: Number(stepIndex), isAcknowledged: event === 'acknowledged' };
}

/** Returns a function that gives a step's duration and the state after it. */
async function createReference(store, backup) {
  const steps = [{ state: await store.runQuery(readState) }];
  return async (stepIndex) => {
    while (steps.length <= stepIndex) {
      const runStep = await prepareStep(store, steps.length, backup);
      const startTime = performance.now();
      await runStep();
      steps.push({ durationMs: performance.now() - startTime, state: await store.runQuery(readState) });
    }
    return steps[stepIndex];
  };
}
