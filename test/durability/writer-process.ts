import { once } from 'node:events';
import { writeSync } from 'node:fs';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { prepareStep } from './steps';
import { openDeterministicStore } from './stores';

const STDOUT_DESCRIPTOR = 1;

/** Holds the index of the running step, or 0 between steps. */
const activeStep = new Int32Array(new SharedArrayBuffer(4));

function setActiveStep(stepIndex) {
  Atomics.store(activeStep, 0, stepIndex);
  Atomics.notify(activeStep, 0);
}

// Runs steps until its second thread kills it, which can happen inside a call to SQLite.
// The log is written synchronously, so the kill loses no line of it.
process.once('message', async ({ directory, firstStepIndex, backup, targetIndex, delayMs }) => {
  const workerData = { activeStep, targetIndex, delayMs };
  await once(new Worker(join(__dirname, 'kill-thread.js'), { workerData, execArgv: [] }), 'online');
  const store = await openDeterministicStore(directory);
  for (let stepIndex = firstStepIndex; ; stepIndex++) {
    const runStep = await prepareStep(store, stepIndex, backup);
    writeSync(STDOUT_DESCRIPTOR, `started ${stepIndex}\n`);
    setActiveStep(stepIndex);
    await runStep();
    setActiveStep(0);
    writeSync(STDOUT_DESCRIPTOR, `acknowledged ${stepIndex}\n`);
  }
});
